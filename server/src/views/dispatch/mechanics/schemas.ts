import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../../db/pagination.ts";
import { reasonSchema } from "../../../http/field-schemas.ts";
import { LIMITS } from "../../../limits.ts";
import { auditEventSchema } from "../../audit/schemas.ts";
import { jobReferenceSchema } from "../../jobs/job-schema.ts";
import { qualificationListSchema } from "../../../domain/mechanics/qualification-schemas.ts";
import {
  mechanicProfileSchema,
  mechanicStatusSchema,
} from "../../mechanics/schemas.ts";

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

const mechanicActionSchema = z
  .enum(["approve", "reject", "suspend", "reinstate"])
  .meta({
    id: "MechanicAction",
    description:
      "On an approved mechanic, approve and reject decide pendingQualifications",
  });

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
            suspensionEffect: z.enum([
              "cancelled",
              "sent_to_board",
              "stays_payable",
            ]),
          })
          .meta({ id: "AffectedJob" }),
      )
      .describe("The jobs in progress, each with what a suspension does to it"),
    offeredQuoteCount: z.int().describe("A suspension withdraws these quotes"),
  })
  .meta({ id: "DispatchMechanic" });

const applicationVersionSchema = z
  .int()
  .optional()
  .describe(
    "The version that the dispatcher reviewed. 409 application_changed if it is not the current one",
  );

export const approveMechanicSchema = z
  .object({
    applicationVersion: applicationVersionSchema,
    qualifications: qualificationListSchema
      .optional()
      .describe(
        "The pending qualifications to approve. The others are removed. Defaults to all",
      ),
  })
  .meta({ id: "ApproveMechanicRequest" });

export const rejectMechanicSchema = z
  .object({
    reason: reasonSchema,
    applicationVersion: applicationVersionSchema,
  })
  .meta({ id: "RejectMechanicRequest" });

export type ApproveMechanicInput = z.output<typeof approveMechanicSchema>;
export type DispatchMechanic = z.output<typeof dispatchMechanicSchema>;
export type MechanicAction = z.output<typeof mechanicActionSchema>;
export type MechanicListItem = z.output<typeof mechanicListItemSchema>;
export type MechanicListQuery = z.output<typeof mechanicListQuerySchema>;
export type RejectMechanicInput = z.output<typeof rejectMechanicSchema>;
