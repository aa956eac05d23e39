import { and, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { MAX_BATCH_SIZE } from "../../services/payments/process-batch.ts";
import {
  getReconciliationCutoff,
  reconcileOperations,
} from "../../services/payments/reconciliation.ts";
import { isPayoutScheduled } from "../../services/payouts/unsent-earnings.ts";
import { payouts } from "../../db/schema/payouts.ts";
import { settlePayout } from "./settle-payout.ts";

export async function reconcilePayouts(context: ServerContext): Promise<void> {
  const unconfirmedPayouts = await context.db
    .select()
    .from(payouts)
    .where(
      and(
        isPayoutScheduled,
        lte(payouts.sendingStartedAt, getReconciliationCutoff(context)),
      ),
    )
    .orderBy(payouts.sendingStartedAt)
    .limit(MAX_BATCH_SIZE);

  await reconcileOperations(context, unconfirmedPayouts, settlePayout);
}
