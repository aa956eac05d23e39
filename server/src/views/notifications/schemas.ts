import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { notificationType } from "../../db/schema/notifications.ts";
import { urgencySchema } from "../../domain/jobs/schemas.ts";

const notificationTypeSchema = z
  .enum(notificationType.enumValues)
  .meta({ id: "NotificationType" });

export const notificationEventSchema = z
  .object({
    id: z
      .string()
      .optional()
      .describe(
        "Absent from a job alert, which is emitted before it is stored",
      ),
    type: notificationTypeSchema,
    jobId: z.string().nullable(),
    mechanicId: z
      .string()
      .nullish()
      .describe(
        "On a message, the mechanic whose conversation it is in; on an application, the applicant",
      ),
    title: z.string(),
    body: z.string(),
    alertRound: z
      .int()
      .optional()
      .describe(
        "With jobId, identifies a job alert, which can be emitted more than once",
      ),
    urgency: urgencySchema.optional().describe("Set on a job alert"),
  })
  .meta({
    id: "NotificationEvent",
    description: "Payload of notification:new",
  });

const inboxNotificationSchema = z
  .object({
    id: z.string(),
    ...notificationEventSchema.pick({
      type: true,
      jobId: true,
      mechanicId: true,
      title: true,
      body: true,
    }).shape,
    createdAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: "InboxNotification" });

export type InboxNotification = z.output<typeof inboxNotificationSchema>;

export const notificationPageSchema = createPageSchema(
  "NotificationPage",
  inboxNotificationSchema,
);

export const unreadCountsSchema = z
  .object({
    notificationCount: z.int(),
    messageCount: z.int(),
    unreadChats: z
      .array(
        z.object({
          jobId: z.string(),
          mechanicId: z.string(),
          unreadCount: z.int(),
        }),
      )
      .describe("Each conversation that has unread messages"),
  })
  .meta({ id: "UnreadCounts" });

export type UnreadCounts = z.output<typeof unreadCountsSchema>;

export const inboxChangedEventSchema = z.object({}).meta({
  id: "InboxChangedEvent",
  description:
    "Payload of inbox:changed, which follows each stored or read notification",
});
