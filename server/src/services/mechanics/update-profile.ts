import { eq, inArray } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import { getDocumentsDueAt } from "../../domain/mechanics/document-expiry.ts";
import type { Transaction } from "../../db/transaction.ts";
import { enqueueTasks } from "../tasks/enqueue-tasks.ts";
import { deletePhotos } from "../photos/delete-photos.ts";
import { photos } from "../../db/schema/photos.ts";
import {
  mechanicProfiles,
  type MechanicProfileRow,
} from "../../db/schema/mechanics.ts";

export type ProfileChanges = Partial<
  Omit<MechanicProfileRow, "userId" | "isAwaitingReview" | "documentsDueAt">
>;

function listPhotoKeys(profile: MechanicProfileRow): string[] {
  const documents = [...profile.pendingDocuments, ...profile.approvedDocuments];

  return [
    profile.idDocKey,
    profile.selfieKey,
    profile.profilePhotoKey,
    ...documents.map((document) => document.photoKey),
  ].filter((key) => key !== null);
}

function hasCoverageExpanded(
  previous: MechanicProfileRow,
  current: MechanicProfileRow,
): boolean {
  return (
    current.onDuty &&
    (!previous.onDuty ||
      current.baseAirport !== previous.baseAirport ||
      current.radiusNm > previous.radiusNm ||
      current.approvedQualifications.length >
        previous.approvedQualifications.length)
  );
}

/**
 * Writes `changes` to a profile that the caller has locked, deletes the photos that they replace, and
 * alerts the mechanic to the posted jobs that they now cover.
 */
export async function updateProfile(
  { db, now }: Transaction,
  profile: MechanicProfileRow,
  changes: ProfileChanges,
): Promise<void> {
  const documentsDueAt = getDocumentsDueAt({ ...profile, ...changes }, now);
  const updatedProfile = getFirstRow(
    await db
      .update(mechanicProfiles)
      .set({ ...changes, documentsDueAt })
      .where(eq(mechanicProfiles.userId, profile.userId))
      .returning(),
  );

  const replacedKeys = listPhotoKeys(profile).filter(
    (key) => !listPhotoKeys(updatedProfile).includes(key),
  );
  if (replacedKeys.length > 0) {
    await deletePhotos(db, inArray(photos.key, replacedKeys));
  }

  if (hasCoverageExpanded(profile, updatedProfile)) {
    await enqueueTasks(db, "send_missed_alerts", [
      { mechanicId: profile.userId },
    ]);
  }
}
