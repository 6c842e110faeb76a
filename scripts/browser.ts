import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** `CHROMIUM_PATH`, or a browser on `PATH`. Undefined leaves it to Playwright's own download. */
export function chromiumPath(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
    undefined
  );
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };

/** Chromium with a test camera. */
export function launchOptions(): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', '--disable-quic'],
  };
}
