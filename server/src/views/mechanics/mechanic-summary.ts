import { z } from "zod";
import {
  mechanicProfiles,
  type MechanicProfileRow,
} from "../../db/schema/mechanics.ts";
import { mechanicLevelSchema } from "../../domain/mechanics/schemas.ts";

/** What an operator may know about a mechanic. */
export const mechanicSummarySchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    profile: z
      .object({
        isVerified: z.boolean(),
        level: mechanicLevelSchema,
        completedJobs: z.int(),
        ratingAvg: z.number().nullable(),
        ratingCount: z.int(),
        profilePhotoKey: z.string().nullable(),
      })
      .nullable()
      .describe("Null after the mechanic has deleted their account"),
  })
  .meta({ id: "MechanicSummary" });

export type MechanicSummary = z.output<typeof mechanicSummarySchema>;

/** The columns of `mechanicProfiles` that `createMechanicSummary` reads. */
export const profileSummarySelection = {
  status: mechanicProfiles.status,
  level: mechanicProfiles.level,
  completedJobs: mechanicProfiles.completedJobs,
  ratingAvg: mechanicProfiles.ratingAvg,
  ratingCount: mechanicProfiles.ratingCount,
  profilePhotoKey: mechanicProfiles.profilePhotoKey,
};

export function createMechanicSummary(
  user: { id: string; displayName: string },
  profile: Pick<
    MechanicProfileRow,
    keyof typeof profileSummarySelection
  > | null,
): MechanicSummary {
  return {
    id: user.id,
    displayName: user.displayName,
    profile: profile && {
      isVerified: profile.status === "approved",
      ...profile,
    },
  };
}
