import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { createRequestKey } from "../../db/idempotency.ts";
import type { OperatorAccountRow } from "../../db/schema/accounts.ts";
import {
  nextInvoiceNumber,
  type PaymentRow,
} from "../../db/schema/payments.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { lockOperatorAccount } from "../../services/accounts/operator-account.ts";
import { recordAuditEvent } from "../../services/audit/record-audit-event.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import {
  getJobAsParty,
  getJobState,
} from "../../services/jobs/get-job-state.ts";
import { lockJob, lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { completePayment } from "./complete-payment.ts";
import { calculateAmountsDue, insertPayment } from "./insert-payment.ts";
import { assertExpectedTotal, findRepeatedPayment } from "./payment-request.ts";
import type { DirectPaymentRequest } from "./schemas.ts";

/** Locks the account, the mechanic's profile and the job, in that order. */
async function lockJobWithParties(
  db: Database,
  actor: Actor,
  jobId: string,
): Promise<{ job: JobState; account: OperatorAccountRow }> {
  const isDispatcher = actor.role === "dispatcher";
  const { operatorId, mechanicId } = isDispatcher
    ? await getJobState(db, jobId)
    : await getJobAsParty(db, jobId, actor);

  const account = await lockOperatorAccount(db, operatorId);
  if (mechanicId !== null) {
    await lockMechanicProfile(db, mechanicId);
  }
  const job = isDispatcher
    ? await lockJob(db, jobId)
    : await lockJobAsParty(db, jobId, actor);
  return { job, account };
}

export function confirmDirectPayment(
  context: ServerContext,
  actor: Actor,
  jobId: string,
  { clientId, expectedTotalCents }: DirectPaymentRequest,
): Promise<PaymentRow> {
  const requestKey = createRequestKey(clientId, {
    expectedTotalCents,
    method: "direct",
  });

  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { job, account } = await lockJobWithParties(db, actor, jobId);
    const repeatedPayment = await findRepeatedPayment(db, jobId, requestKey);
    if (repeatedPayment) {
      return repeatedPayment;
    }

    assertActionAllowed("confirm_direct_payment", job, actor, now);
    const amounts = calculateAmountsDue(job, account);
    assertExpectedTotal(
      amounts.totalCents,
      expectedTotalCents,
      "Check that all of it was paid.",
    );

    const payment = await insertPayment(transaction, job, {
      ...requestKey,
      ...amounts,
      method: "direct",
      status: "captured",
      capturedAt: now,
      invoiceNumber: nextInvoiceNumber,
    });
    await recordJobEvent(transaction, jobId, {
      type: "paid",
      actorId: actor.id,
      paymentId: payment.id,
    });
    await completePayment(transaction, job, payment);
    if (actor.role === "dispatcher") {
      await recordAuditEvent(transaction, {
        dispatcherId: actor.id,
        action: "confirm_direct_payment",
        jobId,
      });
    }
    return payment;
  });
}
