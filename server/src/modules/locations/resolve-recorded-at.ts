import { SECOND_MS } from "../../utils/time.ts";

/** Longer than a position spends in transit, and shorter than the age at which the app shows it as paused. */
const MAX_POSITION_DELAY_MS = 90 * SECOND_MS;

/**
 * Returns `now` in place of a `reportedAt` that only a wrong phone clock explains. A slow clock would make
 * a live position look paused, and a fast one would block every later position.
 */
export function resolveRecordedAt(
  reportedAt: Date | undefined,
  now: Date,
): Date {
  if (reportedAt === undefined) {
    return now;
  }

  const delayMs = now.getTime() - reportedAt.getTime();
  return delayMs >= 0 && delayMs <= MAX_POSITION_DELAY_MS ? reportedAt : now;
}
