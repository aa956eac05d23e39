import type { ServerContext } from "../../context.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import { clearDeferredEmails } from "./deferred-emails.ts";
import { findDeliveries, type Delivery } from "./find-deliveries.ts";
import { sendPush } from "./send-push.ts";

/** A backlog of retries runs after first attempts. */
const RETRY_PRIORITY = 10;

interface PushResult {
  notificationId: string;
  sessionId: string;
  isAccepted: boolean;
}

function pushToDevices(
  context: ServerContext,
  { notification, pushTargets }: Delivery,
): Promise<PushResult>[] {
  return pushTargets.map(async (target) => {
    const push = {
      notificationId: notification.id,
      sessionId: target.sessionId,
    };
    try {
      await sendPush(context, target, notification);
      return { ...push, isAccepted: true };
    } catch (error) {
      context.logger.warn({ error, ...push }, "push failed");
      return { ...push, isAccepted: false };
    }
  });
}

/** Pushes to every device at once, and leaves each failure to a task of its own. */
export async function pushNotifications(
  context: ServerContext,
  { notificationIds }: TaskPayloads["push_notifications"],
): Promise<void> {
  const deliveries = await findDeliveries(context, notificationIds);
  const results = await Promise.all(
    deliveries.flatMap((delivery) => pushToDevices(context, delivery)),
  );

  const pushedIds = results
    .filter((result) => result.isAccepted)
    .map((result) => result.notificationId);
  await clearDeferredEmails(context.db, pushedIds);

  const failedPushes = results
    .filter((result) => !result.isAccepted)
    .map(({ notificationId, sessionId }) => ({ notificationId, sessionId }));
  await enqueueTasks(context.db, "retry_push", failedPushes, {
    priority: RETRY_PRIORITY,
  });
}
