let settle: () => void;

export const firstScreen = new Promise<void>((resolve) => (settle = resolve));

/** Called when the first screen has been built. The timer lets the frame that shows it go first. */
export function noteFirstScreen(): void {
  setTimeout(settle);
}
