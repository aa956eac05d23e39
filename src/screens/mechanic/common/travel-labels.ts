import type { Job } from "../../../api/generated";
import { formatDriveTime, formatMiles } from "../../../location/location-age";
import { convertNmToMiles } from "../../../utils/distance";
import { joinDetails } from "../../../utils/text";

type Travel = NonNullable<Job["travelFromBase"]>;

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
    : `${formatMiles(convertNmToMiles(travel.distanceNm))}, ${formatDriveTime(travel.driveMinutes)}`;
}
