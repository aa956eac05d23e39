import { and, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { MAX_BATCH_SIZE } from "../payments/process-batch.ts";
import {
  getReconciliationCutoff,
  reconcileOperations,
} from "../payments/reconciliation.ts";
import { isPayoutScheduled } from "./queries.ts";
import { payouts } from "./tables.ts";
import { settlePayout } from "./writes/settle-payout.ts";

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
