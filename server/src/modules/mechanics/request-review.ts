import type { Transaction } from "../../db/transaction.ts";
import { notifyDispatchers } from "../../services/users/notify-dispatchers.ts";
import { getUser } from "../../services/users/get-user.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import {
  updateProfile,
  type ProfileChanges,
} from "../../services/mechanics/update-profile.ts";

export async function notifyReviewers(
  transaction: Transaction,
  mechanicId: string,
  title: string,
): Promise<void> {
  const { displayName } = await getUser(transaction.db, mechanicId);

  await notifyDispatchers(transaction, {
    type: "new_application",
    jobId: null,
    mechanicId,
    sourceUserId: mechanicId,
    title,
    body: `${displayName} is waiting for review.`,
  });
}

/** Writes `changes` as a new application version. Dispatchers are not notified of edits to a pending one. */
export async function requestReview(
  transaction: Transaction,
  profile: MechanicProfileRow,
  changes: ProfileChanges,
): Promise<void> {
  await updateProfile(transaction, profile, {
    ...changes,
    appliedAt: transaction.now,
    applicationVersion: profile.applicationVersion + 1,
  });

  if (changes.status === "pending" && profile.status !== "pending") {
    await notifyReviewers(
      transaction,
      profile.userId,
      "Application resubmitted",
    );
  } else if (profile.status === "approved") {
    await notifyReviewers(transaction, profile.userId, "New qualification");
  }
}
