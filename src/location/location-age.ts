import type { JobLocation } from "../api/generated";
import { formatDuration, MINUTE_MS } from "../utils/time";

const LOCATION_STALE_AFTER_MS = 2 * MINUTE_MS;

export function isLocationStale(
  location: Pick<JobLocation, "recordedAt">,
  nowMs: number,
): boolean {
  return nowMs - Date.parse(location.recordedAt) > LOCATION_STALE_AFTER_MS;
}

export function formatDriveTime(minutes: number): string {
  return `about ${formatDuration(Math.max(minutes, 1) * MINUTE_MS)}`;
}

/** "12 mi", or "0.4 mi" under one mile */
export function formatMiles(distanceMiles: number): string {
  return `${distanceMiles.toFixed(distanceMiles < 1 ? 1 : 0)} mi`;
}
