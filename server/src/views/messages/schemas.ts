import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { jobStatusSchema } from "../../domain/jobs/schemas.ts";

export const messageSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    mechanicId: z.string().describe("With jobId, identifies the conversation"),
    senderId: z.string(),
    senderName: z.string(),
    clientId: z.string(),
    sequence: z
      .int()
      .describe("Orders the messages of a conversation. It can have gaps"),
    text: z.string().nullable(),
    photoKey: z.string().nullable(),
    writtenAt: z
      .date()
      .describe("When its sender wrote it, by their clock. Never after sentAt"),
    sentAt: z.date().describe("When the server stored it"),
  })
  .meta({
    id: "Message",
    description:
      "Also the payload of message:new and the acknowledged data of message:send",
  });

export type Message = z.output<typeof messageSchema>;

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema),
    nextCursor: z.string().nullable(),
    readSequence: z
      .int()
      .describe("The highest sequence that the caller has read, or 0"),
    otherPartyReadSequence: z
      .int()
      .describe("The highest sequence that the other party has read, or 0"),
    isTeamChat: z
      .boolean()
      .describe("The operator account has several members"),
  })
  .meta({ id: "MessagePage" });

export type MessagePage = z.output<typeof messagePageSchema>;

export const messageReadEventSchema = z
  .object({
    jobId: z.string(),
    mechanicId: z.string(),
    readerId: z.string(),
    sequence: z.int().describe("The highest sequence that the reader has read"),
  })
  .meta({ id: "MessageReadEvent", description: "Payload of message:read" });

const conversationSchema = z
  .object({
    jobId: z.string(),
    mechanicId: z.string(),
    tailNumber: z.string(),
    airportCode: z.string(),
    timeZone: z.string().describe("The airport's"),
    jobStatus: jobStatusSchema.describe(
      "Stays matched for a mechanic once another has the job",
    ),
    isAssigned: z
      .boolean()
      .describe("This conversation's mechanic has the job"),
    isJobTaken: z
      .boolean()
      .describe(
        "Another mechanic has the job, so the conversation is read-only",
      ),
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
