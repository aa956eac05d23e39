import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { postponeAutomaticCharge } from "../../domain/jobs/billing.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import {
  assertChangePending,
  lockChangeRequest,
} from "../../services/change-requests/lock-change-request.ts";
import { closePendingChange } from "../../services/jobs/close-pending-change.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { formatCents } from "../../utils/format.ts";
import { getChangeRequest } from "../../views/change-requests/get-change-request.ts";
import type { ChangeRequest } from "../../views/change-requests/schemas.ts";

export function withdrawChange(
  context: ServerContext,
  mechanic: Actor,
  changeRequestId: string,
): Promise<ChangeRequest> {
  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { change, job } = await lockChangeRequest(
      db,
      changeRequestId,
      mechanic,
    );
    const isRepeatedRequest = change.status === "withdrawn";
    if (isRepeatedRequest) {
      return getChangeRequest(db, mechanic, change.id);
    }

    assertChangePending(change);
    assertActionAllowed("withdraw_change", job, mechanic, now);

    await closePendingChange(transaction, job.id, "withdrawn", mechanic.id);
    await updateJob(transaction, job, postponeAutomaticCharge(job, now));

    const changeRequest = await getChangeRequest(db, mechanic, change.id);
    await notifyOperator(transaction, {
      type: "change_decision",
      jobId: job.id,
      title: `Change withdrawn: ${formatJobLabel(job)}`,
      body: `The total stays at ${formatCents(changeRequest.priceChange.oldTotalCents)}.`,
    });
    return changeRequest;
  });
}
