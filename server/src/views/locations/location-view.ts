import { z } from "zod";
import {
  convertToStatuteMiles,
  estimateDriveMinutes,
} from "../../domain/airports/distance.ts";
import type { JobLocationRow } from "../../db/schema/locations.ts";

export const jobLocationSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    recordedAt: z.date(),
    distanceMiles: z
      .number()
      .describe("Straight-line statute miles to the airport"),
    etaMinutes: z.int(),
  })
  .meta({ id: "JobLocation" });

export type JobLocation = z.output<typeof jobLocationSchema>;

export function addTravelEstimate(
  position: Pick<JobLocation, "lat" | "lng" | "recordedAt">,
  distanceNm: number,
): JobLocation {
  return {
    ...position,
    distanceMiles: convertToStatuteMiles(distanceNm),
    etaMinutes: estimateDriveMinutes(distanceNm),
  };
}

/** Returns null until the first position has arrived. */
export function createLocationView(
  { lat, lng, recordedAt }: JobLocationRow,
  distanceNm: number,
): JobLocation | null {
  if (lat === null || lng === null || recordedAt === null) {
    return null;
  }

  return addTravelEstimate({ lat, lng, recordedAt }, distanceNm);
}
