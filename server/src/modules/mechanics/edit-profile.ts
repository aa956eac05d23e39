import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import {
  createDeclarationChanges,
  hasNewQualification,
  resolveBaseColumns,
} from "./profile-changes.ts";
import { getMechanicProfile } from "../../views/mechanics/profile-view.ts";
import { lockExistingProfile } from "../../services/mechanics/lock-profile.ts";
import type {
  MechanicProfile,
  UpdateProfileInput,
} from "../../views/mechanics/schemas.ts";
import { requestReview } from "./request-review.ts";
import { updateProfile } from "../../services/mechanics/update-profile.ts";

export async function editProfile(
  context: ServerContext,
  mechanic: Actor,
  { baseAirport, qualifications, ...columns }: UpdateProfileInput,
): Promise<MechanicProfile> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const profile = await lockExistingProfile(db, mechanic.id);
    if (columns.onDuty && profile.status !== "approved") {
      throw createConflictError(
        "mechanic_not_approved",
        "Only an approved mechanic can go on duty",
        `mechanic ${mechanic.id} has status ${profile.status}, expected approved`,
      );
    }

    if (columns.profilePhotoKey) {
      await attachPhotos(db, {
        uploaderId: mechanic.id,
        photoKeys: [columns.profilePhotoKey],
        purpose: "profile",
        field: "profilePhotoKey",
      });
    }

    const baseColumns =
      baseAirport === undefined
        ? {}
        : await resolveBaseColumns(db, baseAirport);
    const changes = {
      ...columns,
      ...baseColumns,
      ...createDeclarationChanges(profile, qualifications),
    };
    if (hasNewQualification(profile, qualifications)) {
      await requestReview(transaction, profile, changes);
    } else {
      await updateProfile(transaction, profile, changes);
    }
  });

  return getMechanicProfile(context.db, mechanic.id);
}
