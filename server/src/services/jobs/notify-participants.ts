import type { Transaction } from "../../db/transaction.ts";
import type { Actor } from "../../actor.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import type { NotificationContent } from "../../domain/notifications/notification-content.ts";
import {
  getParticipantIds,
  listParticipantIds,
} from "./get-participant-ids.ts";

type JobNotification = NotificationContent & { jobId: string };

export async function notifyOperator(
  transaction: Transaction,
  content: JobNotification,
): Promise<void> {
  const { operatorIds } = await getParticipantIds(
    transaction.db,
    content.jobId,
  );
  await notifyUsers(transaction, operatorIds, content);
}

export async function notifyMechanic(
  transaction: Transaction,
  content: JobNotification,
): Promise<void> {
  const { mechanicIds } = await getParticipantIds(
    transaction.db,
    content.jobId,
  );
  await notifyUsers(transaction, mechanicIds, content);
}

export async function notifyOtherParticipants(
  transaction: Transaction,
  actor: Actor,
  content: JobNotification,
): Promise<void> {
  const userIds = await listParticipantIds(transaction.db, content.jobId);
  await notifyUsers(
    transaction,
    userIds.filter((userId) => userId !== actor.id),
    content,
  );
}
