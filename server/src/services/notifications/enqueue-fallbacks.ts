import type { Database } from "../../db/database.ts";
import { enqueueTasks } from "../../queue/enqueue-tasks.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";

/** A backlog of retries or emails runs after new job alerts. */
const FALLBACK_PRIORITY = 10;
/** The queue's backoff spreads these over about 30 minutes. A later email would be out of date. */
const MAX_EMAIL_ATTEMPTS = 8;

export type FailedPush = TaskPayloads["retry_push"];

export function enqueuePushRetries(
  db: Database,
  failedPushes: FailedPush[],
): Promise<void> {
  return enqueueTasks(db, "retry_push", failedPushes, {
    priority: FALLBACK_PRIORITY,
  });
}

export function enqueueNotificationEmails(
  db: Database,
  notificationIds: string[],
): Promise<void> {
  return enqueueTasks(
    db,
    "send_notification_email",
    notificationIds.map((notificationId) => ({ notificationId })),
    { maxAttempts: MAX_EMAIL_ATTEMPTS, priority: FALLBACK_PRIORITY },
  );
}
