import type { Database } from "../../db/database.ts";
import type { NotificationRow } from "../../db/schema/notifications.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";

/** The queue's backoff spreads these over about 30 minutes. A later email would be out of date. */
const MAX_EMAIL_ATTEMPTS = 8;
/** One job can alert hundreds of mechanics, and every other email goes before those. */
const ALERT_EMAIL_PRIORITY = 10;

type EmailedNotification = Pick<NotificationRow, "id" | "type">;

function enqueueWithPriority(
  db: Database,
  rows: EmailedNotification[],
  priority: number,
): Promise<void> {
  return enqueueTasks(
    db,
    "send_notification_email",
    rows.map((row) => ({ notificationId: row.id })),
    { maxAttempts: MAX_EMAIL_ATTEMPTS, priority },
  );
}

export async function enqueueEmails(
  db: Database,
  rows: EmailedNotification[],
): Promise<void> {
  const alerts = rows.filter((row) => row.type === "job_alert");
  const updates = rows.filter((row) => row.type !== "job_alert");

  await enqueueWithPriority(db, updates, 0);
  await enqueueWithPriority(db, alerts, ALERT_EMAIL_PRIORITY);
}
