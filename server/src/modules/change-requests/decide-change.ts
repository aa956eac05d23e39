import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import { formatCents } from "../../utils/format.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { lockJob } from "../../services/jobs/queries.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { getUser } from "../../services/users/queries.ts";
import { getTermsAfterChange } from "../../views/change-requests/change-amounts.ts";
import { createChangeRequestView } from "../../views/change-requests/change-request-view.ts";
import type { ChangeRequest } from "../../views/change-requests/schemas.ts";
import {
  changeRequests,
  type ChangeRequestRow,
} from "../../db/schema/change-requests.ts";

async function getReceivedChangeRequest(
  db: Database,
  changeRequestId: string,
  operator: Actor,
): Promise<ChangeRequestRow> {
  const [row] = await db
    .select({ changeRequest: changeRequests })
    .from(changeRequests)
    .innerJoin(jobs, eq(jobs.id, changeRequests.jobId))
    .where(
      and(
        eq(changeRequests.id, changeRequestId),
        eq(jobs.operatorId, operator.id),
      ),
    );
  if (!row) {
    throw createNotFoundError("Change request");
  }

  return row.changeRequest;
}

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

export async function decideChange(
  context: ServerContext,
  operator: Actor,
  changeRequestId: string,
  decision: "approved" | "declined",
): Promise<ChangeRequest> {
  const { jobId } = await getReceivedChangeRequest(
    context.db,
    changeRequestId,
    operator,
  );

  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJob(db, jobId);
    const rates = getPriceRates(job, await getUser(db, operator.id));

    // The status can change until the job is locked, so the request is read again.
    const row = await getReceivedChangeRequest(db, changeRequestId, operator);
    if (row.status === decision) {
      return createChangeRequestView(row, { job, rates }, operator.role);
    }
    assertChangePending(row);

    const values = { status: decision, decidedAt: now };
    await db
      .update(changeRequests)
      .set(values)
      .where(eq(changeRequests.id, changeRequestId));
    await updateJob(
      transaction,
      job,
      decision === "approved" ? getTermsAfterChange(row) : {},
    );

    const changeRequest = createChangeRequestView(
      { ...row, ...values },
      { job, rates },
      operator.role,
    );
    const mechanicIds = [job.mechanicId].filter((id) => id !== null);
    await notifyUsers(transaction, mechanicIds, {
      type: "change_decision",
      jobId,
      title: `Change ${decision}: ${formatJobLabel(job)}`,
      body: describeDecision(changeRequest),
    });
    return changeRequest;
  });
}
