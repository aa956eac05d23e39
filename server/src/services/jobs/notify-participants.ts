import type { Actor } from "../../actor.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { NotificationContent } from "../../domain/notifications/notification-content.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { getParticipantIds } from "./get-participant-ids.ts";
import { listNoticeRecipientIds } from "./list-notice-recipient-ids.ts";

type JobNotification = NotificationContent & { jobId: string };

/** Notifies the account's members whom `content.type` concerns, except `actor`. */
export async function notifyOperator(
  transaction: Transaction,
  content: JobNotification,
  actor?: Pick<Actor, "id">,
): Promise<void> {
  const userIds = await listNoticeRecipientIds(
    transaction.db,
    content.jobId,
    content.type,
  );
  await notifyUsers(
    transaction,
    userIds.filter((userId) => userId !== actor?.id),
    content,
  );
}

/** Notifies the assigned mechanic, unless that is `actor`. */
export async function notifyMechanic(
  transaction: Transaction,
  content: JobNotification,
  actor?: Pick<Actor, "id">,
): Promise<void> {
  const { mechanicIds } = await getParticipantIds(
    transaction.db,
    content.jobId,
  );
  await notifyUsers(
    transaction,
    mechanicIds.filter((userId) => userId !== actor?.id),
    content,
  );
}

export async function notifyOtherParticipants(
  transaction: Transaction,
  actor: Actor,
  content: JobNotification,
): Promise<void> {
  await notifyOperator(transaction, content, actor);
  await notifyMechanic(transaction, content, actor);
}
