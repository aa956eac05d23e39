import { and, eq, ne } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { recordAuditEvent } from "../../services/audit/record-audit-event.ts";
import type { Actor } from "../../actor.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import {
  awaitProcessorResult,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import { REFUND_FAILURE_TEXT } from "../../domain/payments/payment-failures.ts";
import { findJobPayment } from "../../services/payments/payment-rows.ts";
import type { Refund } from "../../views/payments/schemas.ts";
import { refunds, type RefundRow } from "../../db/schema/payments.ts";
import { settleRefund } from "./settle-refund.ts";

interface StartedRefund {
  refund: RefundRow;
  charge: { orderId: string; amountCents: number };
}

/** Inserts a pending refund, unless the payment already has one that has not failed. */
async function startRefund(
  transaction: Transaction,
  dispatcher: Actor,
  jobId: string,
  reason: string,
): Promise<StartedRefund> {
  const { db, now } = transaction;
  await lockJob(db, jobId);

  const payment = await findJobPayment(db, jobId);
  if (!payment?.processorOrderId) {
    throw createConflictError(
      "payment_not_captured",
      "This job has no completed payment to refund",
      `job ${jobId} has no captured payment`,
    );
  }

  const charge = {
    orderId: payment.processorOrderId,
    amountCents: payment.totalCents,
  };
  const [existingRefund] = await db
    .select()
    .from(refunds)
    .where(
      and(eq(refunds.paymentId, payment.id), ne(refunds.status, "failed")),
    );
  if (existingRefund) {
    return { refund: existingRefund, charge };
  }

  const refund = getFirstRow(
    await db
      .insert(refunds)
      .values({
        paymentId: payment.id,
        dispatcherId: dispatcher.id,
        status: "pending",
        createdAt: now,
      })
      .returning(),
  );
  await recordJobEvent(transaction, jobId, {
    type: "refund_requested",
    actorId: dispatcher.id,
    refundId: refund.id,
    dispatcherReason: reason,
  });
  await recordAuditEvent(transaction, {
    dispatcherId: dispatcher.id,
    action: "refund",
    jobId,
    reason,
  });

  return { refund, charge };
}

export async function refundPayment(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  reason: string,
): Promise<Refund> {
  const processor = getPaymentProcessor(context);
  const { refund, charge } = await runInTransaction(context, (transaction) =>
    startRefund(transaction, dispatcher, jobId, reason),
  );

  if (refund.status === "pending") {
    const result = await awaitProcessorResult(
      context,
      `refund ${refund.id}`,
      processor.refundCharge({ idempotencyKey: refund.id, ...charge }),
    );
    if (result) {
      await runInTransaction(context, (transaction) =>
        settleRefund(transaction, refund, result),
      );
    }
  }

  const { status } = getFirstRow(
    await context.db
      .select({ status: refunds.status })
      .from(refunds)
      .where(eq(refunds.id, refund.id)),
  );
  if (status === "failed") {
    throw createConflictError(
      "refund_failed",
      REFUND_FAILURE_TEXT,
      `refund ${refund.id} of job ${jobId} failed`,
    );
  }

  return { ...refund, status, jobId, amountCents: charge.amountCents };
}
