import { randomUUID } from "node:crypto";
import { min, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { createRequestKey } from "../../db/idempotency.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { PaymentRow } from "../../db/schema/payments.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { findAutomaticCharge } from "../../domain/jobs/billing.ts";
import { lockOperatorAccount } from "../../services/accounts/operator-account.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { isPaymentDirect } from "../../services/payments/call-processor.ts";
import {
  MAX_BATCH_SIZE,
  processBatch,
} from "../../services/payments/process-batch.ts";
import { findSavedCard } from "../../services/payments/saved-cards.ts";
import { isChargeDue } from "../../services/payments/unpaid-jobs.ts";
import {
  calculateAmountsDue,
  findPendingPayment,
  insertPendingCharge,
} from "./insert-payment.ts";
import { sendCharge } from "./send-charge.ts";

/** Bounds a run's duration when the processor is slow. The next run takes the rest. */
const MAX_CHARGES_PER_ACCOUNT = 3;

/** Takes the same locks as a manual payment, so only one of the two finds the job unpaid. */
async function startAutomaticCharge(
  transaction: Transaction,
  accountId: string,
  jobId: string,
): Promise<PaymentRow | undefined> {
  const { db, now } = transaction;
  const account = await lockOperatorAccount(db, accountId);
  const job = await lockJob(db, jobId);

  const charge = findAutomaticCharge(job);
  const isDue = charge?.status === "scheduled" && charge.dueAt <= now;
  if (!isDue || (await findPendingPayment(db, accountId))) {
    return undefined;
  }

  const savedCard = await findSavedCard(db, accountId);
  if (!savedCard) {
    throw new Error(
      `job ${jobId} is backed by a card, but account ${accountId} has none`,
    );
  }

  return insertPendingCharge(transaction, job, null, {
    ...createRequestKey(randomUUID(), { dueAt: charge.dueAt }),
    ...calculateAmountsDue(job, account),
    ...savedCard,
  });
}

/** In turn, because an account has one pending payment at a time. */
async function chargeAccountJobs(
  context: ServerContext,
  accountId: string,
  jobIds: string[],
): Promise<void> {
  for (const jobId of jobIds) {
    const payment = await runInTransaction(context, (transaction) =>
      startAutomaticCharge(transaction, accountId, jobId),
    );
    if (payment) {
      await sendCharge(context, payment);
    }
  }
}

export async function chargeDueJobs(context: ServerContext): Promise<void> {
  if (isPaymentDirect(context)) {
    return;
  }

  const accounts = await context.db
    .select({
      id: jobs.operatorId,
      jobIds: sql<string[]>`array_agg(${jobs.id} order by ${jobs.billedAt})`,
    })
    .from(jobs)
    .where(isChargeDue(context.clock.now()))
    .groupBy(jobs.operatorId)
    .orderBy(min(jobs.billedAt))
    .limit(MAX_BATCH_SIZE);

  await processBatch(context, accounts, ({ id, jobIds }) =>
    chargeAccountJobs(context, id, jobIds.slice(0, MAX_CHARGES_PER_ACCOUNT)),
  );
}
