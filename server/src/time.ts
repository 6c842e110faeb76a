export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Clock = () => Date;

/** The stored form of the time so many milliseconds after a moment. */
export function timeAfter(moment: Date, milliseconds: number): string {
  return new Date(moment.getTime() + milliseconds).toISOString();
}

export function timeBefore(moment: Date, milliseconds: number): string {
  return timeAfter(moment, -milliseconds);
}
