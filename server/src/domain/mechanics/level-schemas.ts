import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { mechanicLevelSchema } from "./schemas.ts";

export const payoutScheduleSchema = z
  .enum(["weekly", "twice_weekly", "daily"])
  .meta({ id: "PayoutSchedule" });

export const levelTermsSchema = z
  .object({
    level: mechanicLevelSchema,
    minCompletedJobs: z.int(),
    minRating: z.number(),
    feePercent: z
      .int()
      .describe("Charged on labour and call-out, never on parts"),
    payoutSchedule: payoutScheduleSchema,
  })
  .meta({ id: "LevelTerms" });

export const levelProgressSchema = z
  .object({
    nextLevel: levelTermsSchema,
    remainingJobCount: z.int(),
    jobProgress: z.number().describe("From 0 to 1"),
    ratingProgress: z.number().describe("From 0 to 1"),
    isRatingMet: z.boolean(),
  })
  .meta({ id: "LevelProgress" });

export const levelPageSchema = createPageSchema("LevelPage", levelTermsSchema);

export type PayoutSchedule = z.output<typeof payoutScheduleSchema>;
export type LevelTerms = z.output<typeof levelTermsSchema>;
export type LevelProgress = z.output<typeof levelProgressSchema>;
