import { z } from "zod";
import { notificationType } from "./tables.ts";

export const notificationTypeSchema = z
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
