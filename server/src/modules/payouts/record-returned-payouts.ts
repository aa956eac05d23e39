import { and, eq, inArray } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { payouts, type PayoutRow } from "../../db/schema/payouts.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { awaitProcessorResult } from "../../services/payments/call-processor.ts";
import {
  MAX_BATCH_SIZE,
  processBatch,
} from "../../services/payments/process-batch.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";
import { rescheduleFailedPayout } from "./payout-failures.ts";

/** How long after sending a return is still looked for. */
const RETURN_WINDOW_MS = 60 * DAY_MS;

const isPayoutSent = eq(payouts.status, "sent");

async function markPayoutReturned(
  transaction: Transaction,
  payout: PayoutRow,
): Promise<void> {
  await lockMechanicProfile(transaction.db, payout.mechanicId);

  const { rowCount } = await transaction.db
    .update(payouts)
    .set({ status: "failed", failureReason: "returned" })
    .where(and(eq(payouts.id, payout.id), isPayoutSent));
  if (rowCount === 1) {
    await rescheduleFailedPayout(transaction, payout, "returned");
  }
}

export async function recordReturnedPayouts(
  context: ServerContext,
): Promise<void> {
  const { db, clock, paymentProcessor } = context;
  const payoutIds =
    paymentProcessor &&
    (await awaitProcessorResult(
      context,
      "list of returned payouts",
      paymentProcessor.listReturnedPayouts(
        addMilliseconds(clock.now(), -RETURN_WINDOW_MS),
      ),
    ));
  if (!payoutIds) {
    return;
  }

  const returnedPayouts = await db
    .select()
    .from(payouts)
    .where(and(inArray(payouts.id, payoutIds), isPayoutSent))
    .limit(MAX_BATCH_SIZE);

  await processBatch(context, returnedPayouts, (payout) =>
    runInTransaction(context, (transaction) =>
      markPayoutReturned(transaction, payout),
    ),
  );
}
