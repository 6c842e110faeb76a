// React Native for Web draws a list's further rows when the browser is idle. A busy one never is.
const IDLE_TIMEOUT_MS = 200;

const whenIdle = globalThis.requestIdleCallback;
// Safari has none, and the library then uses a timer.
if (whenIdle) {
  window.requestIdleCallback = (task, options) =>
    whenIdle(task, { timeout: IDLE_TIMEOUT_MS, ...options });
}
