import { randomUUID } from "node:crypto";
import type { Actor } from "../../actor.ts";
import { getFirstRow } from "../../db/database.ts";
import { createRequestKey } from "../../db/idempotency.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { POSTED_JOB_LIFETIME_MS } from "../../domain/jobs/lifecycle.ts";
import { createConflictError } from "../../errors.ts";
import { addMilliseconds } from "../../utils/time.ts";
import { enqueueAlertRound } from "../alerts/enqueue-alert-round.ts";
import { recordJobEvent } from "../job-events/record-job-event.ts";
import { updateJob } from "../jobs/update-job.ts";
import { retainSavedCard } from "../payments/saved-cards.ts";

/** What the operator posted. The hired quote and approved change requests stay with `job`. */
function getPostedDetails(job: JobRow) {
  return {
    operatorId: job.operatorId,
    postedById: job.postedById,
    onSiteUserId: job.onSiteUserId,
    tailNumber: job.tailNumber,
    correctedTailNumber: job.correctedTailNumber,
    aircraftType: job.aircraftType,
    airportIcao: job.airportIcao,
    airportCode: job.airportCode,
    airportLat: job.airportLat,
    airportLng: job.airportLng,
    problem: job.problem,
    photoKeys: job.photoKeys,
    urgency: job.urgency,
    dueAt: job.dueAt,
    requiredQualifications: job.requiredQualifications,
    accessNote: job.accessNote,
    contactPhone: job.contactPhone,
    purchaseOrder: job.purchaseOrder,
    mode: job.mode,
    budgetCents: job.budgetCents,
    isPaidDirectly: job.isPaidDirectly,
  };
}

async function insertReplacement(
  { db, now }: Transaction,
  job: JobRow,
  formerMechanicId: string,
): Promise<JobRow> {
  const rows = await db
    .insert(jobs)
    .values({
      ...getPostedDetails(job),
      ...createRequestKey(randomUUID(), { previousJobId: job.id }),
      previousJobId: job.id,
      isBackedByCard:
        job.isBackedByCard && (await retainSavedCard(db, job.operatorId)),
      formerMechanicIds: [...job.formerMechanicIds, formerMechanicId],
      alertedBudgetCents: job.budgetCents,
      createdAt: now,
      expiresAt: addMilliseconds(now, POSTED_JOB_LIFETIME_MS),
    })
    .returning();
  return getFirstRow(rows);
}

/** Posts the job again for other mechanics and alerts them. The caller has locked `job`, which has no replacement. */
export async function postReplacement(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
): Promise<JobRow> {
  if (job.mechanicId === null) {
    throw createConflictError(
      "job_posted",
      "This job has no mechanic to replace",
      `job ${job.id} has no mechanicId`,
    );
  }

  const replacement = await insertReplacement(transaction, job, job.mechanicId);
  await updateJob(transaction, job, { nextJobId: replacement.id });
  await recordJobEvent(transaction, job.id, {
    type: "replaced",
    actorId: actor.id,
  });
  await recordJobEvent(transaction, replacement.id, {
    type: "posted",
    actorId: null,
  });
  await enqueueAlertRound(transaction.db, replacement);
  return replacement;
}
