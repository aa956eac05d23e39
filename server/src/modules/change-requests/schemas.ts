import { z } from "zod";
import { createHoursSchema } from "../../domain/pricing/hours.ts";
import {
  clientIdSchema,
  createCentsSchema,
  reasonSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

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

export type PreviewChangeInput = z.output<typeof previewChangeSchema>;

export type RequestChangeInput = z.output<typeof requestChangeSchema>;
