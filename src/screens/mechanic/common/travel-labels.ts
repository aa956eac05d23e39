import type { Job } from "../../../api/generated";
import { formatDriveTime, formatMiles } from "../../../location/location-age";
import { joinDetails } from "../../../utils/text";

type Travel = NonNullable<Job["travelFromBase"]>;

const STATUTE_MILES_PER_NM = 1_852 / 1_609.344;

function isAtBase({ distanceNm }: Travel): boolean {
  return Math.round(distanceNm) === 0;
}

/** "19 nm" or "at your base" */
export function formatDistanceFromBase(travel: Travel): string {
  return isAtBase(travel)
    ? "at your base"
    : `${Math.round(travel.distanceNm)} nm`;
}

/** "19 nm from KAPA · about 33 min" or "At your base" */
export function describeTravel(travel: Travel, baseName = "your base"): string {
  return isAtBase(travel)
    ? "At your base"
    : joinDetails(
        `${formatDistanceFromBase(travel)} from ${baseName}`,
        formatDriveTime(travel.driveMinutes),
      );
}

/** "22 mi, about 33 min" or "At your base" */
export function describeDrive(travel: Travel): string {
  return isAtBase(travel)
    ? "At your base"
    : `${formatMiles(travel.distanceNm * STATUTE_MILES_PER_NM)}, ${formatDriveTime(travel.driveMinutes)}`;
}
