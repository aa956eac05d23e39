import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { notificationType } from "../../db/schema/notifications.ts";

const notificationTypeSchema = z
  .enum(notificationType.enumValues)
  .meta({ id: "NotificationType" });

export const notificationEventSchema = z
  .object({
    type: notificationTypeSchema,
    jobId: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    alertRound: z
      .int()
      .optional()
      .describe(
        "With jobId, identifies a job alert, which can be emitted more than once",
      ),
  })
  .meta({
    id: "NotificationEvent",
    description: "Payload of notification:new",
  });

export type NotificationEvent = z.output<typeof notificationEventSchema>;

const inboxNotificationSchema = z
  .object({
    id: z.string(),
    ...notificationEventSchema.omit({ alertRound: true }).shape,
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
      .array(z.object({ jobId: z.string(), unreadCount: z.int() }))
      .describe("Each job whose chat has unread messages"),
  })
  .meta({ id: "UnreadCounts" });

export type UnreadCounts = z.output<typeof unreadCountsSchema>;

export const pushTokenSchema = z
  .object({
    token: z
      .string()
      .regex(
        /^[\x21-\x7e]{1,1024}$/,
        "Use 1 to 1,024 printable ASCII characters",
      )
      .nullable()
      .describe(
        "Send null when the permission is revoked, so that urgent notifications are emailed",
      ),
  })
  .meta({ id: "PushTokenRequest" });
