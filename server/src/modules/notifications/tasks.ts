import { defineTask } from "../../queue/define-task.ts";
import { deliverNotifications } from "../../services/notifications/deliver-notifications.ts";
import { retryPush } from "./retry-push.ts";
import { sendNotificationEmail } from "./send-notification-email.ts";

export const notificationTasks = [
  defineTask("deliver_notifications", deliverNotifications),
  defineTask("retry_push", retryPush),
  defineTask("send_notification_email", sendNotificationEmail),
];
