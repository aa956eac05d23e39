import type { Actor } from "../../actor.ts";
import { getFirstRow } from "../../db/database.ts";
import type { RequestKey } from "../../db/idempotency.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  calculateChangePrices,
  createChangeAmounts,
  type Additions,
  type ChangePrices,
} from "../../domain/change-requests/change-amounts.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { createExcerpt, formatCents } from "../../utils/format.ts";
import { recordJobEvent } from "../job-events/record-job-event.ts";
import { notifyOperator } from "../jobs/notify-participants.ts";
import { updateJob } from "../jobs/update-job.ts";
import { getJobWithRates } from "../pricing/get-job-with-rates.ts";

interface NewChangeRequest {
  additions: Additions;
  reason: string;
  photoKeys: string[];
  requestKey: RequestKey;
}

function describeEffect({ oldPrice, newPrice }: ChangePrices): string {
  const total = formatCents(newPrice.totalCents);
  return newPrice.totalCents === oldPrice.totalCents
    ? `The total stays at ${total}`
    : `New total ${total} if you approve`;
}

/** Stores a pending request, tells the operator and returns its id. The caller has locked the job. */
export async function createChangeRequest(
  transaction: Transaction,
  jobId: string,
  actor: Actor,
  { additions, reason, photoKeys, requestKey }: NewChangeRequest,
): Promise<string> {
  const { db, now } = transaction;
  const { job, rates } = await getJobWithRates(db, jobId, actor);

  const change = getFirstRow(
    await db
      .insert(changeRequests)
      .values({
        ...createChangeAmounts(job, additions),
        ...requestKey,
        jobId,
        status: "pending",
        reason,
        photoKeys,
        createdAt: now,
      })
      .returning(),
  );
  await updateJob(transaction, job);
  await recordJobEvent(transaction, jobId, {
    type: "change_requested",
    changeRequestId: change.id,
    actorId: actor.id,
  });

  const effect = describeEffect(calculateChangePrices(change, job, rates));
  await notifyOperator(transaction, {
    type: "change_request",
    jobId,
    sourceUserId: actor.id,
    title: `Change request: ${formatJobLabel(job)}`,
    body: `${effect}: ${createExcerpt(reason)}`,
  });
  return change.id;
}
