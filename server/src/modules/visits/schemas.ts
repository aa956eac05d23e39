import { z } from "zod";
import {
  allowBlank,
  createLineSchema,
  createTextSchema,
  idSchema,
  timestampInputSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

const occurredAtSchema = timestampInputSchema
  .optional()
  .describe("The time of the tap, for a request that was queued offline");

export const pauseJobSchema = z
  .object({
    returnAt: timestampInputSchema,
    note: allowBlank(createTextSchema(LIMITS.noteLength)).default(null),
    trackingNumber: allowBlank(
      createLineSchema(LIMITS.trackingNumberLength),
    ).default(null),
    occurredAt: occurredAtSchema,
  })
  .meta({ id: "PauseJobRequest" });

export const resumeJobQuerySchema = z.object({ occurredAt: occurredAtSchema });

export const attachLogbookPhotoSchema = z
  .object({ photoKey: idSchema })
  .meta({ id: "AttachLogbookPhotoRequest" });

export type PauseJobInput = z.output<typeof pauseJobSchema>;
