import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { createExcerpt, formatCents } from "../../utils/format.ts";
import { assertSameRequest, hashRequest } from "../../utils/idempotency.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import {
  createStatusConflictError,
  IN_PROGRESS_STATUSES,
} from "../../domain/jobs/lifecycle.ts";
import { lockJobAsParty } from "../../services/jobs/queries.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { findJobPayment } from "../../services/payments/queries.ts";
import { getUser } from "../../services/users/queries.ts";
import { createChangeAmounts } from "../../views/change-requests/change-amounts.ts";
import { createChangeRequestView } from "../../views/change-requests/change-request-view.ts";
import type {
  ChangeRequest,
  RequestChangeInput,
} from "../../views/change-requests/schemas.ts";
import {
  changeRequests,
  type ChangeRequestRow,
} from "../../db/schema/change-requests.ts";

function assertOpenForChanges(
  job: JobRow,
  earlierRequests: ChangeRequestRow[],
): void {
  if (!IN_PROGRESS_STATUSES.includes(job.status)) {
    throw createStatusConflictError(
      job.status,
      `job ${job.id} with status ${job.status} accepts no change request`,
    );
  }

  if (earlierRequests.some((request) => request.status === "pending")) {
    throw createConflictError(
      "change_request_pending",
      "The operator has not answered your last change request yet",
      `job ${job.id} has a pending change request`,
    );
  }

  if (earlierRequests.length >= LIMITS.maxChangeRequestsPerJob) {
    throw createConflictError(
      "too_many_change_requests",
      `A job can have at most ${LIMITS.maxChangeRequestsPerJob} change requests`,
      `job ${job.id} has ${earlierRequests.length} change requests`,
    );
  }
}

async function assertPaymentNotStarted(
  db: Database,
  jobId: string,
): Promise<void> {
  const payment = await findJobPayment(db, jobId);
  if (payment) {
    throw createConflictError(
      "payment_pending",
      "The operator has already started paying for this job",
      `job ${jobId} has ${payment.status} payment ${payment.id}`,
    );
  }
}

async function insertChangeRequest(
  { db, now }: Transaction,
  job: JobRow,
  input: RequestChangeInput,
): Promise<ChangeRequestRow> {
  const rows = await db
    .insert(changeRequests)
    .values({
      ...createChangeAmounts(job, input),
      jobId: job.id,
      clientId: input.clientId,
      requestHash: hashRequest(input),
      status: "pending",
      reason: input.reason,
      createdAt: now,
    })
    .returning();
  return getFirstRow(rows);
}

function describeChangeRequest({ priceChange, reason }: ChangeRequest): string {
  const total = formatCents(priceChange.newTotalCents);
  const effect =
    priceChange.addedTotalCents === 0
      ? `The total stays at ${total}`
      : `New total ${total} if you approve`;
  return `${effect}: ${createExcerpt(reason)}`;
}

export function requestChange(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: RequestChangeInput,
): Promise<ChangeRequest> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const job = await lockJobAsParty(db, jobId, mechanic);
    const rates = getPriceRates(job, await getUser(db, job.operatorId));
    const earlierRequests = await db
      .select()
      .from(changeRequests)
      .where(eq(changeRequests.jobId, jobId));

    const existingRequest = earlierRequests.find(
      (request) => request.clientId === input.clientId,
    );
    if (existingRequest) {
      assertSameRequest(existingRequest, hashRequest(input));
      return createChangeRequestView(
        existingRequest,
        { job, rates },
        mechanic.role,
      );
    }

    assertOpenForChanges(job, earlierRequests);
    await assertPaymentNotStarted(db, jobId);

    const row = await insertChangeRequest(transaction, job, input);
    const changeRequest = createChangeRequestView(
      row,
      { job, rates },
      mechanic.role,
    );

    await updateJob(transaction, job);
    await notifyUsers(transaction, [job.operatorId], {
      type: "change_request",
      jobId,
      sourceUserId: mechanic.id,
      title: `Change request: ${formatJobLabel(job)}`,
      body: describeChangeRequest(changeRequest),
    });
    return changeRequest;
  });
}
