import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { getEmailPolicy } from "../../domain/notifications/delivery-rules.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import { deferEmails } from "./deferred-emails.ts";
import { enqueueEmails } from "./enqueue-emails.ts";
import { findDeliveries, type Delivery } from "./find-deliveries.ts";

function canPush(delivery: Delivery): boolean {
  return delivery.pushTargets.length > 0;
}

function canEmail(delivery: Delivery): boolean {
  return delivery.emailAddress !== null;
}

function waitsForPush(delivery: Delivery): boolean {
  const { timing } = getEmailPolicy(delivery.notification.type);
  return timing !== "always" && canPush(delivery);
}

function getNotificationIds(deliveries: Delivery[]): string[] {
  return deliveries.map(({ notification }) => notification.id);
}

async function enqueuePushes(
  db: Database,
  notificationIds: string[],
): Promise<void> {
  if (notificationIds.length > 0) {
    await enqueueTasks(db, "push_notifications", [{ notificationIds }]);
  }
}

/** Chooses each notification's channel. It calls no vendor, so a slow channel never delays the other. */
export async function deliverNotifications(
  context: ServerContext,
  { notificationIds }: TaskPayloads["deliver_notifications"],
): Promise<void> {
  const deliveries = await findDeliveries(context, notificationIds);
  const pushDeliveries = deliveries.filter(canPush);
  const emailableDeliveries = deliveries.filter(canEmail);
  const deferredDeliveries = emailableDeliveries.filter(waitsForPush);
  const emailDeliveries = emailableDeliveries.filter(
    (delivery) => !waitsForPush(delivery),
  );

  await runInTransaction(context, async ({ db }) => {
    await enqueuePushes(db, getNotificationIds(pushDeliveries));
    await deferEmails(db, getNotificationIds(deferredDeliveries));
    await enqueueEmails(
      db,
      emailDeliveries.map(({ notification }) => notification),
    );
  });
}
