import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../../db/pagination.ts";
import { mechanicActionSchema } from "../../../domain/mechanics/decision-rules.ts";
import { mechanicStatusSchema } from "../../../domain/mechanics/schemas.ts";
import { SUSPENSION_EFFECT_NAMES } from "../../../domain/mechanics/suspension-effect.ts";
import { LIMITS } from "../../../limits.ts";
import { auditEventSchema } from "../../audit/schemas.ts";
import { jobReferenceSchema } from "../../jobs/job-schema.ts";
import { mechanicProfileSchema } from "../../mechanics/schemas.ts";

export const mechanicListQuerySchema = pageQuerySchema.extend({
  status: mechanicStatusSchema.optional(),
  search: z
    .string()
    .trim()
    .max(
      LIMITS.nameLength.max,
      `Use at most ${LIMITS.nameLength.max} characters`,
    )
    .optional()
    .describe(
      "The start of a name, email address, certificate number or base airport's code",
    ),
});

const mechanicListItemSchema = z
  .object(mechanicProfileSchema.shape)
  .pick({
    userId: true,
    displayName: true,
    legalName: true,
    certNumber: true,
    status: true,
    appliedAt: true,
    idDocKey: true,
    selfieKey: true,
    profilePhotoKey: true,
    pendingQualifications: true,
    onDuty: true,
    baseAirport: true,
    airport: true,
    radiusNm: true,
    level: true,
    completedJobs: true,
    ratingAvg: true,
    ratingCount: true,
  })
  .meta({ id: "MechanicListItem" });

export const mechanicPageSchema = createPageSchema(
  "MechanicPage",
  mechanicListItemSchema,
);

export const dispatchMechanicSchema = z
  .object({
    ...mechanicProfileSchema.shape,
    email: z.string().nullable(),
    phone: z.string().nullable(),
    allowedActions: z.array(mechanicActionSchema),
    duplicateCertificate: z
      .object({
        mechanics: z.array(
          z.object({
            userId: z.string(),
            legalName: z.string(),
            status: mechanicStatusSchema,
          }),
        ),
        isRetained: z
          .boolean()
          .describe(
            "A mechanic with this number deleted their account while suspended",
          ),
      })
      .nullable()
      .describe("Null when no other account has used the certificate number"),
    decisions: z.array(auditEventSchema).describe("Newest first"),
    affectedJobs: z
      .array(
        z
          .object({
            ...jobReferenceSchema.shape,
            suspensionEffect: z.enum(SUSPENSION_EFFECT_NAMES),
          })
          .meta({ id: "AffectedJob" }),
      )
      .describe("The jobs in progress, each with what a suspension does to it"),
    offeredQuoteCount: z.int().describe("A suspension withdraws these quotes"),
  })
  .meta({ id: "DispatchMechanic" });

export type DispatchMechanic = z.output<typeof dispatchMechanicSchema>;
export type MechanicListItem = z.output<typeof mechanicListItemSchema>;
export type MechanicListQuery = z.output<typeof mechanicListQuerySchema>;
