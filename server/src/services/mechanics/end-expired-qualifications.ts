import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  expireQualifications,
  listExpiredQualifications,
} from "../../domain/mechanics/document-expiry.ts";
import {
  findDocument,
  formatQualifications,
} from "../../domain/mechanics/qualifications.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { updateProfile } from "./update-profile.ts";

/**
 * Removes from a locked profile the approvals whose documents have expired, and returns the result.
 * A periodic task calls it, and so does every quote and match, which cannot depend on that task's timing.
 */
export async function endExpiredQualifications(
  transaction: Transaction,
  profile: MechanicProfileRow,
): Promise<MechanicProfileRow> {
  const expired = listExpiredQualifications(profile, transaction.now);
  if (expired.length === 0) {
    return profile;
  }

  const changes = expireQualifications(profile, expired);
  await updateProfile(transaction, profile, changes);

  for (const qualification of expired) {
    const nextStep = findDocument(profile.pendingDocuments, qualification)
      ? "Dispatch is reviewing your renewal."
      : "Send the renewed document to get them again.";
    await notifyUsers(transaction, [profile.userId], {
      type: "qualification_document",
      jobId: null,
      title: `${formatQualifications([qualification])} has expired`,
      body: `Your current jobs go on, but you get no new ones that require it. ${nextStep}`,
    });
  }

  return { ...profile, ...changes };
}
