import type { ServerContext } from "../../context.ts";
import type { NotificationRow } from "../../db/schema/notifications.ts";
import { awaitWithTimeout } from "../../utils/timeout.ts";
import {
  UnregisteredTokenError,
  type PushPlatform,
} from "../../vendors/push-sender.ts";
import type { PushTarget } from "./find-deliveries.ts";
import { removePushToken } from "./set-push-token.ts";

export const PUSH_TIMEOUT_MS = 5_000;

/** An APNs token is hexadecimal, and an FCM token is not. */
function inferPlatform(pushToken: string): PushPlatform {
  return /^[0-9a-f]+$/i.test(pushToken) ? "ios" : "android";
}

/** Also rejects for an unregistered token, whose retry then finds no target and releases the email. */
export async function sendPush(
  { db, pushSender }: ServerContext,
  { pushToken, pushPlatform }: PushTarget,
  { id, type, jobId, mechanicId, title, body }: NotificationRow,
): Promise<void> {
  if (!pushSender) {
    throw new Error(`cannot push notification ${id} without a PushSender`);
  }

  const platform = pushPlatform ?? inferPlatform(pushToken);
  const data = {
    notificationId: id,
    type,
    jobId,
    ...(mechanicId !== null && { mechanicId }),
  };

  try {
    await awaitWithTimeout(
      pushSender.send(pushToken, title, body, data, platform),
      PUSH_TIMEOUT_MS,
      `push of notification ${id}`,
    );
  } catch (error) {
    if (error instanceof UnregisteredTokenError) {
      await removePushToken(db, pushToken);
    }
    throw error;
  }
}
