import { z } from "zod";
import { pageQuerySchema } from "../../db/pagination.ts";
import { MAX_SEQUENCE } from "../../db/schema/messages.ts";
import {
  allowBlank,
  clientIdSchema,
  createTextSchema,
  idSchema,
  timestampInputSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

const mechanicIdSchema = idSchema
  .optional()
  .describe(
    "The operator's choice of conversation. Defaults to the assigned mechanic's. A mechanic has only their own",
  );

export const messageBodySchema = z
  .object({
    clientId: clientIdSchema,
    mechanicId: mechanicIdSchema,
    text: allowBlank(createTextSchema(LIMITS.messageLength)).default(null),
    photoKey: idSchema.nullable().default(null),
    writtenAt: timestampInputSchema
      .optional()
      .describe("When the sender wrote it. Defaults to the time of arrival"),
  })
  .refine(({ text, photoKey }) => text !== null || photoKey !== null, {
    path: ["text"],
    error: "Write a message or add a photo",
  })
  .meta({ id: "MessageRequest" });

export const sendMessageSchema = messageBodySchema
  .safeExtend({ jobId: idSchema })
  .meta({ id: "SendMessageRequest", description: "Payload of message:send" });

export type SendMessageInput = z.output<typeof sendMessageSchema>;

export const messageListQuerySchema = pageQuerySchema.extend({
  mechanicId: mechanicIdSchema,
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, "Use the nextCursor of the previous page")
    .transform(Number)
    .optional(),
  afterSequence: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_SEQUENCE)
    .optional()
    .describe(
      "Lists only later messages, oldest first. Repeat it with each cursor",
    ),
});

export const markChatReadSchema = z
  .object({
    mechanicId: mechanicIdSchema,
    sequence: z
      .int()
      .min(0)
      .max(MAX_SEQUENCE)
      .optional()
      .describe(
        "The highest sequence that the user has seen. Defaults to the latest",
      ),
  })
  .meta({ id: "MarkChatReadRequest" });

export type MarkChatReadInput = z.output<typeof markChatReadSchema>;

export const conversationListQuerySchema = pageQuerySchema.extend({
  jobId: idSchema.optional().describe("Lists only this job's conversations"),
});
