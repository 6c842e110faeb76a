let wantedCase: string | null = null;

/** A link to a case, such as a mail's, still leads there after a sign-in. */
export function rememberDestination(path: string): void {
  if (path.startsWith('/cases/')) wantedCase = path;
}

export function takeDestination(): string | null {
  const path = wantedCase;
  wantedCase = null;
  return path;
}
