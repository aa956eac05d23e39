import { z } from "zod";

/** Payloads hold identifiers only, so the queue keeps no copy of personal data. */
const payloadSchemas = {
  send_job_alerts: z.object({ jobId: z.string(), alertRound: z.int() }),
  send_missed_alerts: z.object({ mechanicId: z.string() }),
  update_alerted_count: z.object({ jobId: z.string() }),
  deliver_notifications: z.object({ notificationIds: z.array(z.string()) }),
  push_notifications: z.object({ notificationIds: z.array(z.string()) }),
  release_deferred_emails: z.object({ notificationIds: z.array(z.string()) }),
  retry_push: z.object({ notificationId: z.string(), sessionId: z.string() }),
  send_notification_email: z.object({ notificationId: z.string() }),
  // A task that release 1.0 queued has no `userId`, and goes to the account's primary member.
  send_receipt: z.object({
    paymentId: z.string(),
    userId: z.string().optional(),
  }),
  send_invitation_email: z.object({ invitationId: z.string() }),
  delete_photo_files: z.object({ photoKeys: z.array(z.string()) }),
};

export type TaskName = keyof typeof payloadSchemas;

export type TaskPayloads = {
  [Name in TaskName]: z.output<(typeof payloadSchemas)[Name]>;
};

export const TASK_PAYLOAD_SCHEMAS: {
  [Name in TaskName]: z.ZodType<TaskPayloads[Name]>;
} = payloadSchemas;
