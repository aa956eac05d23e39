import { z } from "zod";
import { createLineSchema, idSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { airportSchema } from "../airports/airport-view.ts";
import { icaoSchema } from "../../domain/airports/icao-schema.ts";
import {
  levelProgressSchema,
  payoutScheduleSchema,
} from "../../domain/mechanics/level-schemas.ts";
import { mechanicLevelSchema } from "./mechanic-summary.ts";
import {
  qualificationListSchema,
  qualificationSchema,
} from "../../domain/mechanics/qualification-schemas.ts";
import { mechanicStatus } from "../../db/schema/mechanics.ts";

const CERT_NUMBER_MESSAGE = `Use ${LIMITS.certNumberLength.min} to ${LIMITS.certNumberLength.max} letters or digits`;
const RADIUS_MESSAGE = `Enter a whole number from ${LIMITS.radiusNm.min} to ${LIMITS.radiusNm.max} nm`;

export const ID_IMAGE_FIELDS = ["idDocKey", "selfieKey"] as const;
export const IDENTITY_FIELDS = [
  "legalName",
  "certNumber",
  ...ID_IMAGE_FIELDS,
] as const;

export const mechanicStatusSchema = z
  .enum(mechanicStatus.enumValues)
  .meta({ id: "MechanicStatus" });

const certNumberSchema = z
  .string("Enter your certificate number")
  .overwrite((text) =>
    text
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[\s#.,/\p{Dash}\p{Cf}]/gu, "")
      .replace(/A&P/g, ""),
  )
  .regex(
    new RegExp(
      `^[A-Z0-9]{${LIMITS.certNumberLength.min},${LIMITS.certNumberLength.max}}$`,
    ),
    CERT_NUMBER_MESSAGE,
  );

const radiusSchema = z
  .int(RADIUS_MESSAGE)
  .min(LIMITS.radiusNm.min, RADIUS_MESSAGE)
  .max(LIMITS.radiusNm.max, RADIUS_MESSAGE);

export const applicationSchema = z
  .object({
    legalName: createLineSchema(
      LIMITS.nameLength,
      "Enter your name as it appears on your ID",
    ),
    certNumber: certNumberSchema,
    baseAirport: icaoSchema,
    radiusNm: radiusSchema,
    idDocKey: z.uuid("Add a photo of your government ID").toLowerCase(),
    selfieKey: z.uuid("Add a selfie").toLowerCase(),
    qualifications: qualificationListSchema
      .optional()
      .describe("Unchanged when absent"),
  })
  .refine((application) => application.idDocKey !== application.selfieKey, {
    path: ["selfieKey"],
    error: "Use a different photo for your selfie",
  })
  .meta({ id: "MechanicApplicationRequest" });

export const updateProfileSchema = z
  .object({
    onDuty: z.boolean(),
    baseAirport: icaoSchema,
    radiusNm: radiusSchema,
    profilePhotoKey: idSchema.nullable(),
    qualifications: qualificationListSchema,
  })
  .partial()
  .meta({ id: "UpdateMechanicProfileRequest" });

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
    pendingQualifications: z.array(qualificationSchema),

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

export type ApplicationInput = z.output<typeof applicationSchema>;
export type UpdateProfileInput = z.output<typeof updateProfileSchema>;
export type MechanicProfile = z.output<typeof mechanicProfileSchema>;
