import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { auditAction } from "../../db/schema/audit.ts";
import { qualificationSchema } from "../../domain/mechanics/qualification-schemas.ts";
import { refundSchema } from "../payments/schemas.ts";

export const auditEventSchema = z
  .object({
    id: z.string(),
    action: z.enum(auditAction.enumValues).meta({ id: "AuditAction" }),
    dispatcherId: z.string(),
    dispatcherName: z.string(),
    jobId: z.string().nullable(),
    job: z
      .object({ tailNumber: z.string(), airportCode: z.string() })
      .nullable(),
    mechanicId: z.string().nullable(),
    mechanicName: z.string().nullable(),
    operatorId: z.string().nullable(),
    operatorName: z.string().nullable(),
    approvedQualifications: z.array(qualificationSchema),
    refusedQualifications: z.array(qualificationSchema),
    refund: refundSchema.pick({ amountCents: true, status: true }).nullable(),
    reason: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: "AuditEvent" });

export const auditEventPageSchema = createPageSchema(
  "AuditEventPage",
  auditEventSchema,
);

export type AuditEvent = z.output<typeof auditEventSchema>;
