import { and, gt, inArray } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { sessions } from "../../db/schema/auth.ts";
import type { NotificationRow } from "../../db/schema/notifications.ts";
import {
  getFallbackAddress,
  isTypeEnabled,
} from "../../domain/notifications/delivery-rules.ts";
import type { PushPlatform } from "../../vendors/push-sender.ts";
import { findCurrentNotifications } from "./find-current-notifications.ts";

export interface PushTarget {
  sessionId: string;
  pushToken: string;
  pushPlatform: PushPlatform | null;
}

/** A notification and the channels through which it may be sent now. */
export interface Delivery {
  notification: NotificationRow;
  /** Empty when the server has no `PushSender`. */
  pushTargets: PushTarget[];
  /** Null unless the notification asks for an action and the user allows email. */
  emailAddress: string | null;
}

async function findPushTargetsByUser(
  { db, clock, pushSender }: ServerContext,
  userIds: string[],
): Promise<Map<string, PushTarget[]>> {
  const targetsByUser = new Map<string, PushTarget[]>();
  if (!pushSender) {
    return targetsByUser;
  }

  const rows = await db
    .select({
      userId: sessions.userId,
      sessionId: sessions.id,
      pushToken: sessions.pushToken,
      pushPlatform: sessions.pushPlatform,
    })
    .from(sessions)
    .where(
      and(
        inArray(sessions.userId, userIds),
        gt(sessions.expiresAt, clock.now()),
      ),
    );

  for (const { userId, pushToken, ...target } of rows) {
    if (pushToken !== null) {
      const targets = targetsByUser.get(userId) ?? [];
      targetsByUser.set(userId, [...targets, { ...target, pushToken }]);
    }
  }
  return targetsByUser;
}

/** Call it right before each send, because a notification can become stale while it waits in the queue. */
export async function findDeliveries(
  context: ServerContext,
  notificationIds: string[],
): Promise<Delivery[]> {
  const rows = await findCurrentNotifications(context, notificationIds);
  const targetsByUser = await findPushTargetsByUser(
    context,
    rows.map(({ recipient }) => recipient.id),
  );

  return rows
    .filter(({ notification, recipient }) =>
      isTypeEnabled(notification.type, recipient),
    )
    .map(({ notification, recipient }) => ({
      notification,
      pushTargets: targetsByUser.get(recipient.id) ?? [],
      emailAddress: getFallbackAddress(notification, recipient),
    }));
}
