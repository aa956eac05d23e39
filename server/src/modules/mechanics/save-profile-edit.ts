import type { Database } from "../../db/database.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  applyQualificationEdit,
  hasNewQualification,
  type QualificationEdit,
} from "../../domain/mechanics/qualifications.ts";
import {
  updateProfile,
  type ProfileChanges,
} from "../../services/mechanics/update-profile.ts";
import { requestReview } from "./request-review.ts";
import { resolveBaseColumns } from "./resolve-base-columns.ts";

/** Turns a request's fields into columns. An absent field keeps its stored value. */
export async function createProfileChanges(
  db: Database,
  profile: MechanicProfileRow,
  {
    baseAirport,
    qualifications,
    addQualifications,
    removeQualifications,
    ...columns
  }: ProfileChanges & QualificationEdit,
): Promise<ProfileChanges> {
  const baseColumns =
    baseAirport === undefined ? {} : await resolveBaseColumns(db, baseAirport);

  return {
    ...columns,
    ...baseColumns,
    ...applyQualificationEdit(profile, {
      qualifications,
      addQualifications,
      removeQualifications,
    }),
  };
}

/** For changes that keep the mechanic's status. A newly declared qualification goes to review. */
export function saveProfileEdit(
  transaction: Transaction,
  profile: MechanicProfileRow,
  changes: ProfileChanges,
): Promise<void> {
  return hasNewQualification(profile, { ...profile, ...changes })
    ? requestReview(transaction, profile, changes)
    : updateProfile(transaction, profile, changes);
}
