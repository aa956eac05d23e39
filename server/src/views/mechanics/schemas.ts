import { z } from "zod";
import { IDENTITY_FIELDS } from "../../domain/mechanics/identity-fields.ts";
import {
  mechanicLevelSchema,
  mechanicStatusSchema,
} from "../../domain/mechanics/schemas.ts";
import { airportSchema } from "../airports/airport-view.ts";
import {
  levelProgressSchema,
  payoutScheduleSchema,
} from "../../domain/mechanics/level-schemas.ts";
import { qualificationSchema } from "../../domain/mechanics/qualification-schemas.ts";

const documentSchema = z
  .object({
    qualification: qualificationSchema,
    photoKey: z.string(),
    expiresOn: z.iso.date().describe("The last valid day"),
  })
  .meta({ id: "QualificationDocument" });

export const experienceSchema = z
  .object({
    certificatedYear: z.int().nullable(),
    description: z.string().nullable(),
    aircraftTypes: z.array(z.string()),
    engineTypes: z.array(z.string()),
  })
  .meta({ id: "MechanicExperience" });

export const mechanicProfileSchema = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    status: mechanicStatusSchema,
    rejectReason: z.string().nullable(),
    suspendReason: z.string().nullable(),
    appliedAt: z
      .date()
      .describe(
        "When an application or a qualification was last submitted for review",
      ),
    applicationVersion: z.int(),
    fieldsRequiringReview: z
      .array(z.enum(IDENTITY_FIELDS))
      .describe(
        "The application fields whose change ends the approval. Empty unless the mechanic is approved",
      ),

    legalName: z.string(),
    certNumber: z.string(),
    idDocKey: z.string(),
    selfieKey: z.string(),
    profilePhotoKey: z.string().nullable(),
    qualifications: z
      .array(qualificationSchema)
      .describe("Declared, whether approved or pending"),
    approvedQualifications: z.array(qualificationSchema),
    pendingQualifications: z
      .array(qualificationSchema)
      .describe(
        "Includes an approved qualification whose renewal awaits review",
      ),
    pendingDocuments: z.array(documentSchema),
    approvedDocuments: z
      .array(documentSchema)
      .describe(
        "One whose qualification is not in approvedQualifications has expired",
      ),
    ...experienceSchema.shape,

    onDuty: z.boolean(),
    baseAirport: z.string(),
    airport: airportSchema,
    radiusNm: z.int(),

    level: mechanicLevelSchema,
    levelProgress: levelProgressSchema.or(z.null()),
    completedJobs: z.int(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    feePercent: z.int(),
    payoutSchedule: payoutScheduleSchema,
    hasPayoutAccount: z.boolean(),
  })
  .meta({ id: "MechanicProfile" });

export type MechanicProfile = z.output<typeof mechanicProfileSchema>;
