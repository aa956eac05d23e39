import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { ChangeRequestRow } from "../../db/schema/change-requests.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { getTermsAfterChange } from "../../domain/change-requests/change-amounts.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import {
  postponeAutomaticCharge,
  restartBilling,
} from "../../domain/jobs/billing.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import {
  assertChangePending,
  lockChangeRequest,
} from "../../services/change-requests/lock-change-request.ts";
import { closePendingChange } from "../../services/jobs/close-pending-change.ts";
import { notifyMechanic } from "../../services/jobs/notify-participants.ts";
import { updateJob, type JobChanges } from "../../services/jobs/update-job.ts";
import { notifyTeammates } from "../../services/jobs/notify-teammates.ts";
import { assertNoTeammateEvent } from "../../services/teams/assert-no-teammate-event.ts";
import { formatCents } from "../../utils/format.ts";
import { getChangeRequest } from "../../views/change-requests/get-change-request.ts";
import type { ChangeRequest } from "../../views/change-requests/schemas.ts";

type Decision = "approved" | "declined";

function describeDecision({ status, priceChange }: ChangeRequest): string {
  return status === "approved" && priceChange.addedTotalCents !== 0
    ? `The total is now ${formatCents(priceChange.newTotalCents)}.`
    : `The total stays at ${formatCents(priceChange.oldTotalCents)}.`;
}

function getApprovedTerms(job: JobRow, change: ChangeRequestRow): JobChanges {
  return {
    ...getTermsAfterChange(change),
    partsLines: [...job.partsLines, ...change.partsLines],
  };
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
    await assertNoTeammateEvent(db, operator, job.id, [
      { type: "change_approved", changeRequestId },
      { type: "change_declined", changeRequestId },
    ]);
    const isRepeatedRequest = change.status === decision;
    if (isRepeatedRequest) {
      return getChangeRequest(db, operator, change.id);
    }

    assertChangePending(change);
    assertActionAllowed("decide_change", job, operator, now);

    await closePendingChange(transaction, job.id, decision, operator.id);
    await updateJob(
      transaction,
      job,
      decision === "approved"
        ? {
            ...getApprovedTerms(job, change),
            ...(job.status === "done" && restartBilling(now)),
          }
        : postponeAutomaticCharge(job, now),
    );

    const changeRequest = await getChangeRequest(db, operator, change.id);
    await notifyMechanic(transaction, {
      type: "change_decision",
      jobId: job.id,
      title: `Change ${decision}: ${formatJobLabel(job)}`,
      body: describeDecision(changeRequest),
      isActionRequired: true,
    });
    await notifyTeammates(transaction, operator, job, {
      type: "change_decision",
      heading: `Change ${decision}`,
      action: `${decision} the change`,
    });
    return changeRequest;
  });
}
