import type { ServerContext } from "../../context.ts";
import type { TaskAttempt } from "../../queue/task.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import {
  clearDeferredEmails,
  releaseDeferredEmails,
} from "./deferred-emails.ts";
import { findDeliveries } from "./find-deliveries.ts";
import { sendPush } from "./send-push.ts";

const PUSH_RETRY_COUNT = 3;

/** When it gives up, it releases the notification's email if that is still deferred. */
export async function retryPush(
  context: ServerContext,
  { notificationId, sessionId }: TaskPayloads["retry_push"],
  { attemptNumber }: TaskAttempt,
): Promise<void> {
  const notificationIds = [notificationId];
  const [delivery] = await findDeliveries(context, notificationIds);
  if (!delivery) {
    return;
  }

  const target = delivery.pushTargets.find(
    (pushTarget) => pushTarget.sessionId === sessionId,
  );
  if (!target || attemptNumber > PUSH_RETRY_COUNT) {
    context.logger.warn({ notificationId, sessionId }, "push dropped");
    return releaseDeferredEmails(context, { notificationIds });
  }

  await sendPush(context, target, delivery.notification);
  await clearDeferredEmails(context.db, notificationIds);
}
