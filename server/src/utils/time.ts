export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(date: Date, offsetMs: number): Date {
  return new Date(date.getTime() + offsetMs);
}

export function clampDate(date: Date, earliest: Date, latest: Date): Date {
  return new Date(
    Math.min(Math.max(date.getTime(), earliest.getTime()), latest.getTime()),
  );
}
