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

/** "45 min", "2 h" or "4 h 58 min", rounded up to a whole minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours === 0) {
    return `${minutes} min`;
  }

  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
