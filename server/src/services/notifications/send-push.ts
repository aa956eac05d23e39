import { awaitWithTimeout } from "../../utils/timeout.ts";
import type { PushSender } from "../../vendors/push-sender.ts";
import type { NotificationRow } from "../../db/schema/notifications.ts";

const PUSH_TIMEOUT_MS = 5_000;

export type OutgoingNotification = Pick<
  NotificationRow,
  "id" | "type" | "jobId" | "title" | "body"
>;

export async function sendPush(
  pushSender: PushSender,
  pushToken: string,
  { id, type, jobId, title, body }: OutgoingNotification,
): Promise<void> {
  await awaitWithTimeout(
    pushSender.send(pushToken, title, body, {
      notificationId: id,
      type,
      jobId,
    }),
    PUSH_TIMEOUT_MS,
    `push of notification ${id}`,
  );
}
