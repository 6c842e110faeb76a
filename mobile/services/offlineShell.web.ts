import { inBackground } from './tasks';

/** The service worker opens the app without a connection, and fetches a new release for the next start. */
export function keepAppOnDevice(): void {
  if (!__DEV__ && 'serviceWorker' in navigator)
    inBackground(navigator.serviceWorker.register('/sw.js'));
}

/** Without this, a browser that is short of space may erase the outbox. */
export function askForLastingStorage(): void {
  inBackground(navigator.storage.persist());
}
