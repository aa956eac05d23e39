import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  createRequestKey,
  findRepeatedRowId,
  type RequestKey,
} from "../../db/idempotency.ts";
import {
  payments,
  refunds,
  type PaymentRow,
  type RefundRow,
} from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { assertJobUnchanged } from "../../domain/jobs/expected-version.ts";
import {
  calculateMechanicShareCents,
  type RefundAmounts,
} from "../../domain/payments/refund-share.ts";
import { createConflictError, createFieldError } from "../../errors.ts";
import { recordAuditEvent } from "../../services/audit/record-audit-event.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { getJobPayment } from "../../services/payments/payment-rows.ts";
import {
  getRefund,
  getRefundableAmounts,
} from "../../services/payments/refund-rows.ts";
import { formatCents } from "../../utils/format.ts";
import type { RefundRequest } from "./schemas.ts";

function isRefundOfJob(db: Database, jobId: string): SQL {
  return inArray(
    refunds.paymentId,
    db
      .select({ id: payments.id })
      .from(payments)
      .where(eq(payments.jobId, jobId)),
  );
}

function countRefunds(
  db: Database,
  jobId: string,
  status: RefundRow["status"],
): Promise<number> {
  return db.$count(
    refunds,
    and(isRefundOfJob(db, jobId), eq(refunds.status, status)),
  );
}

/** A request without a `clientId` refunds the remainder, so it repeats the last such request unless that failed. */
async function createRefundKey(
  db: Database,
  jobId: string,
  { clientId, amountCents }: RefundRequest,
): Promise<RequestKey> {
  return createRequestKey(
    clientId ?? `remainder-${await countRefunds(db, jobId, "failed")}`,
    { amountCents },
  );
}

/** Each share depends on the earlier refunds, so their outcomes must be known. */
async function assertNoPendingRefund(
  db: Database,
  jobId: string,
): Promise<void> {
  if ((await countRefunds(db, jobId, "pending")) > 0) {
    throw createConflictError(
      "refund_pending",
      "Another refund of this job is still being confirmed",
      `job ${jobId} has a pending refund`,
    );
  }
}

async function calculateRefundAmounts(
  db: Database,
  payment: PaymentRow,
  requestedCents: number | undefined,
): Promise<RefundAmounts> {
  const refundable = await getRefundableAmounts(db, payment);
  const amountCents = requestedCents ?? refundable.amountCents;
  if (amountCents > refundable.amountCents) {
    throw createFieldError(
      "amountCents",
      `Only ${formatCents(refundable.amountCents)} is left to refund`,
    );
  }

  return {
    amountCents,
    mechanicShareCents: calculateMechanicShareCents(
      payment,
      refundable,
      amountCents,
    ),
  };
}

async function insertPendingRefund(
  { db, now }: Transaction,
  values: RequestKey &
    RefundAmounts &
    Pick<RefundRow, "paymentId" | "dispatcherId">,
): Promise<RefundRow> {
  const rows = await db
    .insert(refunds)
    .values({ ...values, status: "pending", createdAt: now })
    .returning();
  return getFirstRow(rows);
}

/** Inserts a pending refund with frozen amounts. A repeated request returns its first refund. */
export async function startRefund(
  transaction: Transaction,
  dispatcher: Actor,
  jobId: string,
  request: RefundRequest,
): Promise<RefundRow> {
  const { db, now } = transaction;
  const job = await lockJob(db, jobId);

  const requestKey = await createRefundKey(db, jobId, request);
  const repeatedRefundId = await findRepeatedRowId(
    db,
    refunds,
    isRefundOfJob(db, jobId),
    requestKey,
  );
  if (repeatedRefundId) {
    return getRefund(db, repeatedRefundId);
  }

  assertJobUnchanged(job, request.expectedVersion);
  assertActionAllowed("refund", job, dispatcher, now);
  await assertNoPendingRefund(db, jobId);
  const payment = await getJobPayment(db, jobId);
  const amounts = await calculateRefundAmounts(
    db,
    payment,
    request.amountCents,
  );

  const refund = await insertPendingRefund(transaction, {
    ...requestKey,
    ...amounts,
    paymentId: payment.id,
    dispatcherId: dispatcher.id,
  });
  await recordJobEvent(transaction, jobId, {
    type: "refund_requested",
    actorId: dispatcher.id,
    refundId: refund.id,
    dispatcherReason: request.reason,
  });
  await recordAuditEvent(transaction, {
    dispatcherId: dispatcher.id,
    action: "refund",
    jobId,
    refundId: refund.id,
    reason: request.reason,
  });
  return refund;
}
