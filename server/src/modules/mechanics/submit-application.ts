import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { listJobsInProgress } from "../../services/jobs/jobs-in-progress.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { withdrawOfferedQuotes } from "../../services/quotes/withdraw-offered-quotes.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import {
  createDeclarationChanges,
  hasNewQualification,
  resolveBaseColumns,
} from "./profile-changes.ts";
import { getMechanicProfile } from "../../views/mechanics/profile-view.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import {
  ID_IMAGE_FIELDS,
  IDENTITY_FIELDS,
  type ApplicationInput,
  type MechanicProfile,
} from "../../views/mechanics/schemas.ts";
import {
  mechanicProfiles,
  type MechanicProfileRow,
} from "../../db/schema/mechanics.ts";
import { notifyReviewers, requestReview } from "./request-review.ts";
import {
  updateProfile,
  type ProfileChanges,
} from "../../services/mechanics/update-profile.ts";

async function returnToPending(
  transaction: Transaction,
  profile: MechanicProfileRow,
  changes: ProfileChanges,
): Promise<void> {
  const [job] = await listJobsInProgress(transaction.db, profile.userId);
  if (job) {
    throw createConflictError(
      "job_in_progress",
      "You can change your legal name, certificate or ID once your current jobs are paid or closed",
      `mechanic ${profile.userId} has job ${job.id} with status ${job.status}`,
    );
  }

  await withdrawOfferedQuotes(transaction, profile.userId);
  await requestReview(transaction, profile, {
    ...changes,
    status: "pending",
    onDuty: false,
    rejectReason: null,
    approvedQualifications: [],
  });
}

async function reviseApplication(
  transaction: Transaction,
  profile: MechanicProfileRow,
  changes: ProfileChanges,
): Promise<void> {
  if (profile.status === "suspended") {
    throw createConflictError(
      "mechanic_suspended",
      "You cannot change your application while your account is suspended",
    );
  }

  const hasIdentityChanged = IDENTITY_FIELDS.some(
    (field) => changes[field] !== profile[field],
  );
  if (hasIdentityChanged || profile.status === "rejected") {
    await returnToPending(transaction, profile, changes);
  } else if (hasNewQualification(profile, changes.declaredQualifications)) {
    await requestReview(transaction, profile, changes);
  } else {
    await updateProfile(transaction, profile, changes);
  }
}

export async function submitApplication(
  context: ServerContext,
  mechanic: Actor,
  { qualifications, ...input }: ApplicationInput,
): Promise<MechanicProfile> {
  const columns = {
    ...input,
    ...(await resolveBaseColumns(context.db, input.baseAirport)),
  };

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;

    // A first application has no profile row to lock.
    await lockActiveUser(db, mechanic.id);
    const profile = await lockMechanicProfile(db, mechanic.id);

    for (const field of ID_IMAGE_FIELDS) {
      await attachPhotos(db, {
        uploaderId: mechanic.id,
        photoKeys: [input[field]],
        purpose: "identity",
        field,
      });
    }

    if (profile) {
      return reviseApplication(transaction, profile, {
        ...columns,
        ...createDeclarationChanges(profile, qualifications),
      });
    }

    await db.insert(mechanicProfiles).values({
      ...columns,
      userId: mechanic.id,
      status: "pending",
      declaredQualifications: qualifications,
      appliedAt: now,
    });
    await notifyReviewers(transaction, mechanic.id, "New application");
  });

  return getMechanicProfile(context.db, mechanic.id);
}
