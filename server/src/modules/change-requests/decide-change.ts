import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  changeRequests,
  type ChangeRequestRow,
} from "../../db/schema/change-requests.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { getTermsAfterChange } from "../../domain/change-requests/change-amounts.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { createConflictError } from "../../errors.ts";
import { lockChangeRequest } from "../../services/change-requests/lock-change-request.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { notifyMechanic } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { formatCents } from "../../utils/format.ts";
import { getChangeRequest } from "../../views/change-requests/get-change-request.ts";
import type { ChangeRequest } from "../../views/change-requests/schemas.ts";

type Decision = "approved" | "declined";

function assertChangePending({ id, status }: ChangeRequestRow): void {
  if (status !== "pending") {
    throw createConflictError(
      `change_request_${status}`,
      `This change request was already ${status}`,
      `change request ${id} has status ${status}, expected pending`,
    );
  }
}

function describeDecision({ status, priceChange }: ChangeRequest): string {
  return status === "approved" && priceChange.addedTotalCents > 0
    ? `The total is now ${formatCents(priceChange.newTotalCents)}.`
    : `The total stays at ${formatCents(priceChange.oldTotalCents)}.`;
}

async function storeDecision(
  { db, now }: Transaction,
  changeRequestId: string,
  decision: Decision,
): Promise<void> {
  await db
    .update(changeRequests)
    .set({ status: decision, decidedAt: now })
    .where(eq(changeRequests.id, changeRequestId));
}

export function decideChange(
  context: ServerContext,
  operator: Actor,
  changeRequestId: string,
  decision: Decision,
): Promise<ChangeRequest> {
  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { change, job } = await lockChangeRequest(
      db,
      changeRequestId,
      operator,
    );
    const isRepeatedRequest = change.status === decision;
    if (isRepeatedRequest) {
      return getChangeRequest(db, operator, change.id);
    }

    assertChangePending(change);
    assertActionAllowed("decide_change", job, operator, now);

    await storeDecision(transaction, change.id, decision);
    await updateJob(
      transaction,
      job,
      decision === "approved" ? getTermsAfterChange(change) : {},
    );
    await recordJobEvent(transaction, job.id, {
      type: `change_${decision}`,
      changeRequestId: change.id,
      actorId: operator.id,
    });

    const changeRequest = await getChangeRequest(db, operator, change.id);
    await notifyMechanic(transaction, {
      type: "change_decision",
      jobId: job.id,
      title: `Change ${decision}: ${formatJobLabel(job)}`,
      body: describeDecision(changeRequest),
    });
    return changeRequest;
  });
}
