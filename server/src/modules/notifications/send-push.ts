import type { ServerContext } from "../../context.ts";
import type { NotificationRow } from "../../db/schema/notifications.ts";
import { awaitWithTimeout } from "../../utils/timeout.ts";

export const PUSH_TIMEOUT_MS = 5_000;

export async function sendPush(
  { pushSender }: ServerContext,
  pushToken: string,
  { id, type, jobId, mechanicId, title, body }: NotificationRow,
): Promise<void> {
  if (!pushSender) {
    throw new Error(`cannot push notification ${id} without a PushSender`);
  }

  await awaitWithTimeout(
    pushSender.send(pushToken, title, body, {
      notificationId: id,
      type,
      jobId,
      ...(mechanicId !== null && { mechanicId }),
    }),
    PUSH_TIMEOUT_MS,
    `push of notification ${id}`,
  );
}
