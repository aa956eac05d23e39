import { defineTask } from "../../services/tasks/define-task.ts";
import { releaseDeferredEmails } from "./deferred-emails.ts";
import { deliverNotifications } from "./deliver-notifications.ts";
import { pushNotifications } from "./push-notifications.ts";
import { retryPush } from "./retry-push.ts";
import { sendNotificationEmail } from "./send-notification-email.ts";

export const notificationTasks = [
  defineTask("deliver_notifications", deliverNotifications),
  defineTask("release_deferred_emails", releaseDeferredEmails),
  defineTask("push_notifications", pushNotifications, { lane: "push" }),
  defineTask("retry_push", retryPush, { lane: "push" }),
  defineTask("send_notification_email", sendNotificationEmail, {
    lane: "email",
  }),
];
