import type { Database } from "../../db/database.ts";
import type { NotificationRow } from "../../db/schema/notifications.ts";
import { getEmailPolicy } from "../../domain/notifications/delivery-rules.ts";
import {
  EMAIL_DELAY_MS,
  getChatEmailDelayMs,
} from "../../domain/notifications/email-delay.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";
import {
  getConversationReader,
  listUnemailedMessages,
} from "./unemailed-messages.ts";

/** The queue's backoff spreads these over about 30 minutes. A later email would be out of date. */
const MAX_EMAIL_ATTEMPTS = 8;
/** One job can alert hundreds of mechanics, and every other email goes before those. */
const ALERT_EMAIL_PRIORITY = 10;

function enqueueEmailTasks(
  db: Database,
  rows: NotificationRow[],
  options: { priority?: number; delayMs?: number },
): Promise<void> {
  return enqueueTasks(
    db,
    "send_notification_email",
    rows.map((row) => ({ notificationId: row.id })),
    { maxAttempts: MAX_EMAIL_ATTEMPTS, ...options },
  );
}

async function getDelayMs(db: Database, row: NotificationRow): Promise<number> {
  const reader = getConversationReader(row);
  if (reader) {
    return getChatEmailDelayMs(await listUnemailedMessages(db, reader));
  }

  return getEmailPolicy(row.type).timing === "delayed" ? EMAIL_DELAY_MS : 0;
}

export async function enqueueEmails(
  db: Database,
  rows: NotificationRow[],
): Promise<void> {
  const alerts = rows.filter((row) => row.type === "job_alert");
  const updates = rows.filter((row) => row.type !== "job_alert");

  for (const row of updates) {
    await enqueueEmailTasks(db, [row], { delayMs: await getDelayMs(db, row) });
  }
  await enqueueEmailTasks(db, alerts, { priority: ALERT_EMAIL_PRIORITY });
}
