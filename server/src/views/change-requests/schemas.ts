import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import {
  clientIdSchema,
  createCentsSchema,
  reasonSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { createHoursSchema } from "../../domain/pricing/hours.ts";
import { priceChangeSchema } from "../pricing/price-change-view.ts";
import { changeRequestStatus } from "../../db/schema/change-requests.ts";

export const previewChangeSchema = z
  .object({
    addHours: createHoursSchema(LIMITS.addedHours).default(0),
    addPartsCents: createCentsSchema(LIMITS.partsCents).default(0),
  })
  .meta({ id: "PreviewChangeRequest" });

export const requestChangeSchema = z
  .object({
    clientId: clientIdSchema,
    ...previewChangeSchema.shape,
    reason: reasonSchema,
  })
  .refine((change) => change.addHours > 0 || change.addPartsCents > 0, {
    path: ["addHours"],
    error: "Add hours or parts",
  })
  .meta({ id: "NewChangeRequest" });

export const changeRequestSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    clientId: z.string(),
    status: z
      .enum(changeRequestStatus.enumValues)
      .meta({ id: "ChangeRequestStatus" }),
    addHours: z.number(),
    addPartsCents: z.int(),
    reason: z.string(),
    priceChange: priceChangeSchema,
    createdAt: z.date(),
    decidedAt: z.date().nullable(),
  })
  .meta({ id: "ChangeRequest" });

export const changeRequestPageSchema = createPageSchema(
  "ChangeRequestPage",
  changeRequestSchema,
);

export type PreviewChangeInput = z.output<typeof previewChangeSchema>;
export type RequestChangeInput = z.output<typeof requestChangeSchema>;
export type ChangeRequest = z.output<typeof changeRequestSchema>;
