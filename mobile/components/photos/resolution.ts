/** A phone's camera takes its photos at full size already. */
export function askForFullResolution(): void {}
