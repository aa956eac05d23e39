import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getMechanicProfile } from "../../views/mechanics/profile-view.ts";
import type { MechanicProfile } from "../../views/mechanics/schemas.ts";
import { addDocuments } from "./add-documents.ts";
import { assertDistinctIdImages, attachIdImages } from "./id-images.ts";
import { notifyReviewers } from "./request-review.ts";
import { resolveBaseColumns } from "./resolve-base-columns.ts";
import { reviseApplication } from "./revise-application.ts";
import type { ApplicationInput } from "./schemas.ts";

async function createApplication(
  transaction: Transaction,
  mechanicId: string,
  { qualifications = [], qualificationDocuments, ...columns }: ApplicationInput,
): Promise<void> {
  const { db, now } = transaction;
  const baseColumns = await resolveBaseColumns(db, columns.baseAirport);
  assertDistinctIdImages(columns);
  await attachIdImages(db, mechanicId, columns);
  const qualificationColumns = await addDocuments(
    transaction,
    { userId: mechanicId, ...baseColumns },
    {
      declaredQualifications: qualifications,
      approvedQualifications: [],
      pendingDocuments: [],
      approvedDocuments: [],
    },
    qualificationDocuments,
  );

  await db.insert(mechanicProfiles).values({
    ...columns,
    ...baseColumns,
    ...qualificationColumns,
    userId: mechanicId,
    status: "pending",
    appliedAt: now,
  });
  await notifyReviewers(transaction, mechanicId, "New application");
}

export async function submitApplication(
  context: ServerContext,
  mechanic: Actor,
  input: ApplicationInput,
): Promise<MechanicProfile> {
  await runInTransaction(context, async (transaction) => {
    // A first application has no profile row to lock.
    await lockActiveUser(transaction.db, mechanic.id);
    const profile = await lockMechanicProfile(transaction.db, mechanic.id);

    if (profile) {
      await reviseApplication(transaction, profile, input);
    } else {
      await createApplication(transaction, mechanic.id, input);
    }
  });

  return getMechanicProfile(context.db, mechanic.id);
}
