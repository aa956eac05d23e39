import { and, eq, isNull, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import {
  awaitProcessorResult,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import {
  MAX_BATCH_SIZE,
  processBatch,
} from "../../services/payments/process-batch.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { payouts, type PayoutRow } from "../../db/schema/payouts.ts";
import { settlePayout } from "./settle-payout.ts";

type DuePayout = Pick<PayoutRow, "id" | "mechanicId">;

/** Freezes the amount. Returns undefined if another process started first or a refund removed the payout. */
async function startPayout(
  { db, now }: Transaction,
  { id, mechanicId }: DuePayout,
): Promise<(PayoutRow & { accountId: string }) | undefined> {
  const profile = await lockMechanicProfile(db, mechanicId);

  const [payout] = await db
    .update(payouts)
    .set({ sendingStartedAt: now })
    .where(and(eq(payouts.id, id), isNull(payouts.sendingStartedAt)))
    .returning();
  if (!payout) {
    return undefined;
  }
  if (!profile?.payoutAccountId) {
    throw new Error(
      `mechanic ${mechanicId} has a payout but no payoutAccountId`,
    );
  }

  return { ...payout, accountId: profile.payoutAccountId };
}

async function sendPayout(
  context: ServerContext,
  duePayout: DuePayout,
): Promise<void> {
  const processor = getPaymentProcessor(context);
  const payout = await runInTransaction(context, (transaction) =>
    startPayout(transaction, duePayout),
  );
  if (!payout) {
    return;
  }

  const { id, amountCents, accountId } = payout;
  const result = await awaitProcessorResult(
    context,
    `payout ${id}`,
    processor.sendPayout({ idempotencyKey: id, amountCents, accountId }),
  );

  if (result) {
    await runInTransaction(context, (transaction) =>
      settlePayout(transaction, payout, result),
    );
  }
}

export async function sendDuePayouts(context: ServerContext): Promise<void> {
  const duePayouts = await context.db
    .select({ id: payouts.id, mechanicId: payouts.mechanicId })
    .from(payouts)
    .where(
      and(
        isNull(payouts.sendingStartedAt),
        lte(payouts.dueAt, context.clock.now()),
      ),
    )
    .orderBy(payouts.dueAt)
    .limit(MAX_BATCH_SIZE);

  await processBatch(context, duePayouts, (duePayout) =>
    sendPayout(context, duePayout),
  );
}
