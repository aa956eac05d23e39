import type { Job } from "../../../api/generated";
import { formatDriveTime, formatMiles } from "../../../location/location-age";
import { convertNmToMiles } from "../../../utils/distance";

type Travel = NonNullable<Job["travelFromBase"]>;

function isAtBase({ distanceNm }: Travel): boolean {
  return Math.round(distanceNm) === 0;
}

/** "22 mi" or "at your base" */
export function formatDistanceFromBase(travel: Travel): string {
  return isAtBase(travel)
    ? "at your base"
    : formatMiles(convertNmToMiles(travel.distanceNm));
}

/** "22 mi, about 33 min" or "At your base" */
export function describeDrive(travel: Travel): string {
  return isAtBase(travel)
    ? "At your base"
    : `${formatDistanceFromBase(travel)}, ${formatDriveTime(travel.driveMinutes)}`;
}

/** "22 mi from your base, about 33 min" or "At your base" */
export function describeDriveFromBase(travel: Travel): string {
  return isAtBase(travel)
    ? "At your base"
    : `${formatDistanceFromBase(travel)} from your base, ${formatDriveTime(travel.driveMinutes)}`;
}
