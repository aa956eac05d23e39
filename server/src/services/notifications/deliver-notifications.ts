import { inArray } from "drizzle-orm";
import type { Logger } from "pino";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import {
  enqueueNotificationEmails,
  enqueuePushRetries,
  type FailedPush,
} from "./enqueue-fallbacks.ts";
import { findDeliveries, type Delivery } from "./find-deliveries.ts";
import type { PushSender } from "../../vendors/push-sender.ts";
import { sendPush } from "./send-push.ts";
import { notifications } from "../../db/schema/notifications.ts";

interface PushResult extends Delivery {
  failedPushes: FailedPush[];
}

async function pushToDevices(
  pushSender: PushSender,
  logger: Logger,
  delivery: Delivery,
): Promise<PushResult> {
  const { notification, pushTargets } = delivery;
  const failedPushes: FailedPush[] = [];

  await Promise.all(
    pushTargets.map(async ({ sessionId, pushToken }) => {
      try {
        await sendPush(pushSender, pushToken, notification);
      } catch (error) {
        const failedPush = { notificationId: notification.id, sessionId };
        logger.warn({ error, ...failedPush }, "push failed");
        failedPushes.push(failedPush);
      }
    }),
  );

  return { ...delivery, failedPushes };
}

function getEmailableNotificationIds(deliveries: Delivery[]): string[] {
  return deliveries
    .filter((delivery) => delivery.emailAddress !== null)
    .map((delivery) => delivery.notification.id);
}

async function scheduleRetries(
  db: Database,
  results: PushResult[],
): Promise<void> {
  const deferredEmailIds = getEmailableNotificationIds(
    results.filter(
      (result) => result.failedPushes.length === result.pushTargets.length,
    ),
  );
  if (deferredEmailIds.length > 0) {
    await db
      .update(notifications)
      .set({ isEmailDeferred: true })
      .where(inArray(notifications.id, deferredEmailIds));
  }

  await enqueuePushRetries(
    db,
    results.flatMap((result) => result.failedPushes),
  );
}

/** Pushes to each device, and enqueues an email for each user whom push cannot reach. */
export async function sendDeliveries(
  { db, logger, pushSender }: ServerContext,
  deliveries: Delivery[],
): Promise<void> {
  if (!pushSender) {
    return enqueueNotificationEmails(
      db,
      getEmailableNotificationIds(deliveries),
    );
  }

  // Emails are enqueued first, so that a slow push does not delay them.
  const emailDeliveries = deliveries.filter(
    (delivery) => delivery.pushTargets.length === 0,
  );
  await enqueueNotificationEmails(
    db,
    getEmailableNotificationIds(emailDeliveries),
  );

  const results = await Promise.all(
    deliveries
      .filter((delivery) => delivery.pushTargets.length > 0)
      .map((delivery) => pushToDevices(pushSender, logger, delivery)),
  );
  await scheduleRetries(db, results);
}

export async function deliverNotifications(
  context: ServerContext,
  { notificationIds }: TaskPayloads["deliver_notifications"],
): Promise<void> {
  await sendDeliveries(context, await findDeliveries(context, notificationIds));
}
