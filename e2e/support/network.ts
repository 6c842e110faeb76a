import type { Page } from '@playwright/test';

/** Something to wait for, until the test lets it go. */
export function gate(): { promise: Promise<void>; resolve(): void } {
  let resolve = (): void => undefined;
  const promise = new Promise<void>((open) => (resolve = open));
  return { promise, resolve };
}

/** Keeps live updates from the page, so that it learns only from its own calls. */
export async function muteLiveUpdates(page: Page): Promise<void> {
  await page.routeWebSocket(/\/api\/socket/, () => undefined);
}
