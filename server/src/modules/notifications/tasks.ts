import { defineTask } from "../../queue/define-task.ts";
import { deliverNotifications } from "./deliver-notifications.ts";

export const notificationTasks = [
  defineTask("deliver_notifications", deliverNotifications),
];
