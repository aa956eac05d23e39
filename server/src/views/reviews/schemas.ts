import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { allowBlank, createTextSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { airportSchema } from "../airports/airport-view.ts";
import { mechanicSummarySchema } from "../mechanics/mechanic-summary.ts";
import { qualificationSchema } from "../../domain/mechanics/qualification-schemas.ts";

export const MAX_STARS = 5;

const STARS_MESSAGE = `Pick 1 to ${MAX_STARS} stars`;

export const reviewJobSchema = z
  .object({
    stars: z
      .int(STARS_MESSAGE)
      .min(1, STARS_MESSAGE)
      .max(MAX_STARS, STARS_MESSAGE),
    text: allowBlank(createTextSchema(LIMITS.noteLength)).default(null),
  })
  .meta({ id: "ReviewJobRequest" });

export const reviewSchema = z
  .object({
    jobId: z.string(),
    operatorName: z.string(),
    stars: z.int(),
    text: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: "Review" });

export const reviewPageSchema = createPageSchema("ReviewPage", reviewSchema);

export const publicProfileSchema = z
  .object({
    ...mechanicSummarySchema.shape,
    approvedQualifications: z.array(qualificationSchema),
    baseAirport: airportSchema.or(z.null()),
    joinedAt: z.date(),
  })
  .meta({ id: "MechanicPublicProfile" });

export type ReviewJobInput = z.output<typeof reviewJobSchema>;
export type Review = z.output<typeof reviewSchema>;
export type PublicProfile = z.output<typeof publicProfileSchema>;
