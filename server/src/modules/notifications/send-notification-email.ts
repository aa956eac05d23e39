import type { ServerContext } from "../../context.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import { findDeliveries } from "../../services/notifications/find-deliveries.ts";

export async function sendNotificationEmail(
  context: ServerContext,
  { notificationId }: TaskPayloads["send_notification_email"],
): Promise<void> {
  const [delivery] = await findDeliveries(context, [notificationId]);
  if (!delivery || delivery.emailAddress === null) {
    return;
  }

  const { title, body } = delivery.notification;
  await context.mailer.sendEmail({
    to: delivery.emailAddress,
    subject: title,
    text: [
      body,
      "Open Rampside for the details.",
      "We emailed you because we could not send a notification to your phone. You can turn these emails off in Profile, under Notification settings.",
    ].join("\n\n"),
  });
}
