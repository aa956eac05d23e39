import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { TaskAttempt } from "../../queue/define-task.ts";
import {
  enqueueNotificationEmails,
  type FailedPush,
} from "../../services/notifications/enqueue-fallbacks.ts";
import { findDeliveries } from "../../services/notifications/find-deliveries.ts";
import { sendPush } from "../../services/notifications/send-push.ts";
import { notifications } from "../../db/schema/notifications.ts";

/** The task has more attempts than this, so that a crash during the last retry does not lose the email. */
const PUSH_RETRY_COUNT = 3;

/** Returns true to the first caller only, so a user with several devices gets at most one email. */
async function clearDeferredEmail(
  db: Database,
  notificationId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .update(notifications)
    .set({ isEmailDeferred: false })
    .where(
      and(eq(notifications.id, notificationId), notifications.isEmailDeferred),
    );

  return rowCount === 1;
}

function enqueueDeferredEmail(
  context: ServerContext,
  notificationId: string,
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    if (await clearDeferredEmail(db, notificationId)) {
      await enqueueNotificationEmails(db, [notificationId]);
    }
  });
}

export async function retryPush(
  context: ServerContext,
  { notificationId, sessionId }: FailedPush,
  { attemptNumber }: TaskAttempt,
): Promise<void> {
  const [delivery] = await findDeliveries(context, [notificationId]);
  if (!delivery) {
    return;
  }

  const target = delivery.pushTargets.find(
    (pushTarget) => pushTarget.sessionId === sessionId,
  );
  if (!target || !context.pushSender || attemptNumber > PUSH_RETRY_COUNT) {
    return enqueueDeferredEmail(context, notificationId);
  }

  try {
    await sendPush(context.pushSender, target.pushToken, delivery.notification);
  } catch (error) {
    if (attemptNumber < PUSH_RETRY_COUNT) {
      throw error;
    }

    context.logger.warn({ error, notificationId, sessionId }, "push dropped");
    return enqueueDeferredEmail(context, notificationId);
  }

  await clearDeferredEmail(context.db, notificationId);
}
