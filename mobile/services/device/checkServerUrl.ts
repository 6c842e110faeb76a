const SAFE_ORIGIN = /^(https:\/\/[^/\s]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)$/i;

/** The address as an origin. A release build sends nothing in the clear over a network. */
export function checkServerUrl(address: string, isRelease: boolean): string {
  const origin = address.trim().replace(/(\/api)?\/*$/, '');
  if (isRelease && !SAFE_ORIGIN.test(origin)) {
    throw new Error(
      `API_URL must be an https address with no path, or loopback. It is "${address}".`,
    );
  }
  return origin;
}
