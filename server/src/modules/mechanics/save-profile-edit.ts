import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  applyQualificationEdit,
  hasNewSubmission,
  type QualificationEdit,
} from "../../domain/mechanics/qualifications.ts";
import {
  updateProfile,
  type ProfileChanges,
} from "../../services/mechanics/update-profile.ts";
import { addDocuments } from "./add-documents.ts";
import { requestReview } from "./request-review.ts";
import { resolveBaseColumns } from "./resolve-base-columns.ts";
import type { DocumentInput } from "./schemas.ts";

/** Turns a request's fields into columns. An absent field keeps its stored value. */
export async function createProfileChanges(
  transaction: Transaction,
  profile: MechanicProfileRow,
  {
    baseAirport,
    qualifications,
    addQualifications,
    removeQualifications,
    qualificationDocuments,
    ...columns
  }: ProfileChanges &
    QualificationEdit & { qualificationDocuments?: DocumentInput[] },
): Promise<ProfileChanges> {
  const baseColumns =
    baseAirport === undefined
      ? {}
      : await resolveBaseColumns(transaction.db, baseAirport);
  const qualificationColumns = await addDocuments(
    transaction,
    { ...profile, ...baseColumns },
    applyQualificationEdit(profile, {
      qualifications,
      addQualifications,
      removeQualifications,
    }),
    qualificationDocuments,
  );

  return { ...columns, ...baseColumns, ...qualificationColumns };
}

/** For changes that keep the mechanic's status. A new qualification or document goes to review. */
export function saveProfileEdit(
  transaction: Transaction,
  profile: MechanicProfileRow,
  changes: ProfileChanges,
): Promise<void> {
  return hasNewSubmission(profile, { ...profile, ...changes })
    ? requestReview(transaction, profile, changes)
    : updateProfile(transaction, profile, changes);
}
