import type { Database } from "../../db/database.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import { IDENTITY_FIELDS } from "../../domain/mechanics/identity-fields.ts";
import { revokeApprovals } from "../../domain/mechanics/qualifications.ts";
import { createConflictError } from "../../errors.ts";
import { listJobsInProgress } from "../../services/jobs/jobs-in-progress.ts";
import type { ProfileChanges } from "../../services/mechanics/update-profile.ts";
import { withdrawOfferedQuotes } from "../../services/quotes/withdraw-offered-quotes.ts";
import { assertDistinctIdImages, attachIdImages } from "./id-images.ts";
import { requestReview } from "./request-review.ts";
import { createProfileChanges, saveProfileEdit } from "./save-profile-edit.ts";
import type { EditApplicationInput } from "./schemas.ts";

function assertNotSuspended(profile: MechanicProfileRow): void {
  if (profile.status === "suspended") {
    throw createConflictError(
      "mechanic_suspended",
      "You cannot change your application while your account is suspended",
    );
  }
}

async function assertNoJobInProgress(
  db: Database,
  mechanicId: string,
): Promise<void> {
  const [job] = await listJobsInProgress(db, mechanicId);
  if (job) {
    throw createConflictError(
      "job_in_progress",
      "You can change your legal name, certificate or ID once your current jobs are paid or closed",
      `mechanic ${mechanicId} has job ${job.id} with status ${job.status}`,
    );
  }
}

async function returnToPending(
  transaction: Transaction,
  profile: MechanicProfileRow,
  changes: ProfileChanges,
): Promise<void> {
  await assertNoJobInProgress(transaction.db, profile.userId);

  await withdrawOfferedQuotes(transaction, profile.userId);
  await requestReview(transaction, profile, {
    ...changes,
    status: "pending",
    onDuty: false,
    rejectReason: null,
    ...revokeApprovals({ ...profile, ...changes }),
  });
}

/** Applies the fields of `input` to a locked profile. A rejected application is thereby resubmitted. */
export async function reviseApplication(
  transaction: Transaction,
  profile: MechanicProfileRow,
  input: EditApplicationInput,
): Promise<void> {
  const changes = await createProfileChanges(transaction, profile, input);
  const revisedProfile = { ...profile, ...changes };
  assertDistinctIdImages(revisedProfile);
  await attachIdImages(transaction.db, profile.userId, input);
  assertNotSuspended(profile);

  const hasIdentityChanged = IDENTITY_FIELDS.some(
    (field) => revisedProfile[field] !== profile[field],
  );
  if (hasIdentityChanged || profile.status === "rejected") {
    await returnToPending(transaction, profile, changes);
  } else {
    await saveProfileEdit(transaction, profile, changes);
  }
}
