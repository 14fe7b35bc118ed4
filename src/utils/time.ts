export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const isoOf = (ms: number): string => new Date(ms).toISOString();

/** Minutes east of UTC in the local zone. */
export const utcOffsetMinutes = (atMs: number): number => -new Date(atMs).getTimezoneOffset();
