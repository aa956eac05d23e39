import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { LIMITS } from "../../limits.ts";
import { experienceSchema } from "../mechanics/schemas.ts";
import { airportSchema } from "../airports/airport-view.ts";
import { mechanicSummarySchema } from "../mechanics/mechanic-summary.ts";
import { qualificationSchema } from "../../domain/mechanics/qualification-schemas.ts";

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

export const reportedReviewSchema = z
  .object({
    ...reviewSchema.shape,
    reports: z
      .array(
        z.object({
          reporterId: z.string(),
          reporterName: z.string(),
          reason: z.string(),
          createdAt: z.date(),
        }),
      )
      .describe("The open reports, oldest first"),
  })
  .meta({ id: "ReportedReview" });

export const publicProfileSchema = z
  .object({
    ...mechanicSummarySchema.shape,
    approvedQualifications: z.array(qualificationSchema),
    qualificationExpiries: z
      .array(
        z.object({
          qualification: qualificationSchema,
          expiresOn: z.iso.date(),
        }),
      )
      .describe(
        "The last valid day of each approved qualification that has a document",
      ),
    verifiedAt: z
      .date()
      .nullable()
      .describe("When dispatch last approved the ID and certificate"),
    experience: experienceSchema.or(z.null()),
    onTimeRecord: z
      .object({ onTimeCount: z.int(), promisedCount: z.int() })
      .describe(
        `Arrivals by the time first promised, among the latest ${LIMITS.maxOnTimeJobs} jobs`,
      ),
    baseAirport: airportSchema.or(z.null()),
    joinedAt: z.date(),
  })
  .meta({ id: "MechanicPublicProfile" });

export type Review = z.output<typeof reviewSchema>;
export type PublicProfile = z.output<typeof publicProfileSchema>;
export type ReportedReview = z.output<typeof reportedReviewSchema>;
