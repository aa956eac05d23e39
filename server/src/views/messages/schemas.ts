import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../db/pagination.ts";
import {
  allowBlank,
  clientIdSchema,
  createTextSchema,
  idSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { jobStatusSchema } from "../../domain/jobs/schemas.ts";

/** The maximum of PostgreSQL's integer type. */
export const MAX_SEQUENCE = 2 ** 31 - 1;

export const sendMessageSchema = z
  .object({
    jobId: idSchema,
    clientId: clientIdSchema,
    text: allowBlank(createTextSchema(LIMITS.messageLength)).default(null),
    photoKey: idSchema.nullable().default(null),
  })
  .refine(({ text, photoKey }) => text !== null || photoKey !== null, {
    path: ["text"],
    error: "Write a message or add a photo",
  })
  .meta({ id: "SendMessageRequest", description: "Payload of message:send" });

export type SendMessageInput = z.output<typeof sendMessageSchema>;

export const messageSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    senderId: z.string(),
    clientId: z.string(),
    sequence: z
      .int()
      .describe("Orders the messages of a job. It can have gaps"),
    text: z.string().nullable(),
    photoKey: z.string().nullable(),
    sentAt: z.date(),
  })
  .meta({
    id: "Message",
    description:
      "Also the payload of message:new and the acknowledged data of message:send",
  });

export type Message = z.output<typeof messageSchema>;

export const messagePageSchema = createPageSchema("MessagePage", messageSchema);

export const messageListQuerySchema = pageQuerySchema.extend({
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

export type MessageListQuery = z.output<typeof messageListQuerySchema>;

export const markChatReadSchema = z
  .object({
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

const conversationSchema = z
  .object({
    jobId: z.string(),
    tailNumber: z.string(),
    airportCode: z.string(),
    jobStatus: jobStatusSchema,
    otherParty: z.object({
      id: z.string(),
      displayName: z.string(),
      profilePhotoKey: z.string().nullable(),
    }),
    lastMessage: messageSchema,
    unreadCount: z.int(),
  })
  .meta({ id: "Conversation" });

export type Conversation = z.output<typeof conversationSchema>;

export const conversationPageSchema = createPageSchema(
  "ConversationPage",
  conversationSchema,
);
