import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { createExcerpt } from "../../utils/format.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { isPaymentPending } from "../payments/queries.ts";
import { payments } from "../../db/schema/payments.ts";
import { markOfferedQuotesLost } from "../quotes/mark-offered-quotes-lost.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { assertTransitionAllowed } from "../../domain/jobs/lifecycle.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { updateJob } from "./update-job.ts";

async function assertNoPendingPayment(
  { db }: Transaction,
  job: JobRow,
): Promise<void> {
  const pendingPaymentCount = await db.$count(
    payments,
    and(eq(payments.jobId, job.id), isPaymentPending),
  );
  if (pendingPaymentCount > 0) {
    throw createConflictError(
      "payment_pending",
      "A payment for this job is still being confirmed",
      `job ${job.id} has a pending payment`,
    );
  }
}

function describeCancellation(actor: Actor, reason: string | null): string {
  const sentence =
    actor.role === "dispatcher"
      ? "Rampside dispatch closed this job"
      : `The ${actor.role} cancelled this job`;
  return reason === null
    ? `${sentence}.`
    : `${sentence}: ${createExcerpt(reason)}`;
}

/** Cancels a locked job with its offered quotes and pending change request, and notifies the other parties. */
export async function markJobCancelled(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
  reason: string | null,
): Promise<void> {
  const { db, now } = transaction;
  assertTransitionAllowed(job, "cancelled", actor.role, now);
  await assertNoPendingPayment(transaction, job);

  await updateJob(transaction, job, {
    status: "cancelled",
    cancelledAt: now,
    cancelledBy: actor.role,
    cancelReason: reason,
  });
  await markOfferedQuotesLost(transaction, job, "The job was cancelled.");
  await db
    .update(changeRequests)
    .set({ status: "declined", decidedAt: now })
    .where(
      and(
        eq(changeRequests.jobId, job.id),
        eq(changeRequests.status, "pending"),
      ),
    );

  const otherPartyIds = [job.operatorId, job.mechanicId]
    .filter((id) => id !== null)
    .filter((id) => id !== actor.id);
  await notifyUsers(transaction, otherPartyIds, {
    type: "job_cancelled",
    jobId: job.id,
    sourceUserId: actor.id,
    title: `Cancelled: ${formatJobLabel(job)}`,
    body: describeCancellation(actor, reason),
  });
}
