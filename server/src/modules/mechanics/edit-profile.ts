import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError, createFieldError } from "../../errors.ts";
import { lockExistingProfile } from "../../services/mechanics/lock-profile.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { getMechanicProfile } from "../../views/mechanics/profile-view.ts";
import type { MechanicProfile } from "../../views/mechanics/schemas.ts";
import { createProfileChanges, saveProfileEdit } from "./save-profile-edit.ts";
import type { UpdateProfileInput } from "./schemas.ts";

function assertCanGoOnDuty({ userId, status }: MechanicProfileRow): void {
  if (status !== "approved") {
    throw createConflictError(
      "mechanic_not_approved",
      "Only an approved mechanic can go on duty",
      `mechanic ${userId} has status ${status}, expected approved`,
    );
  }
}

function assertYearNotInFuture(year: number, now: Date): void {
  if (year > now.getUTCFullYear()) {
    throw createFieldError("certificatedYear", "This year has not come yet");
  }
}

export async function editProfile(
  context: ServerContext,
  mechanic: Actor,
  input: UpdateProfileInput,
): Promise<MechanicProfile> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const profile = await lockExistingProfile(db, mechanic.id);
    if (input.onDuty) {
      assertCanGoOnDuty(profile);
    }
    if (input.certificatedYear) {
      assertYearNotInFuture(input.certificatedYear, transaction.now);
    }

    if (input.profilePhotoKey) {
      await attachPhotos(db, {
        uploaderId: mechanic.id,
        photoKeys: [input.profilePhotoKey],
        purpose: "profile",
        field: "profilePhotoKey",
      });
    }

    const changes = await createProfileChanges(transaction, profile, input);
    await saveProfileEdit(transaction, profile, changes);
  });

  return getMechanicProfile(context.db, mechanic.id);
}
