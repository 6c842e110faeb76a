/** A phone app is on the device already. */
export function keepAppOnDevice(): void {}

/** A phone keeps an app's documents without being asked. */
export function askForLastingStorage(): void {}
