import type { Job } from "../../../api/generated";
import { formatDriveTime } from "../../../location/location-age";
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
