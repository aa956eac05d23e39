import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { users } from "../../db/schema/users.ts";
import {
  createNotificationEmail,
  type EmailSource,
} from "../../domain/notifications/notification-email.ts";
import { QUEUED_EMAIL_TIMEOUT_MS } from "../../mail/mailer.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import { findDeliveries } from "./find-deliveries.ts";

async function findEmailSource(
  db: Database,
  notificationId: string,
): Promise<EmailSource | undefined> {
  const [source] = await db
    .select({ notification: notifications, job: jobs, sourceRole: users.role })
    .from(notifications)
    .leftJoin(jobs, eq(jobs.id, notifications.jobId))
    .leftJoin(users, eq(users.id, notifications.sourceUserId))
    .where(eq(notifications.id, notificationId));

  return source;
}

export async function sendNotificationEmail(
  context: ServerContext,
  { notificationId }: TaskPayloads["send_notification_email"],
): Promise<void> {
  const [delivery] = await findDeliveries(context, [notificationId]);
  if (!delivery || delivery.emailAddress === null) {
    return;
  }

  const source = await findEmailSource(context.db, notificationId);
  if (source) {
    await context.mailer.sendEmail(
      { to: delivery.emailAddress, ...createNotificationEmail(source) },
      QUEUED_EMAIL_TIMEOUT_MS,
    );
  }
}
