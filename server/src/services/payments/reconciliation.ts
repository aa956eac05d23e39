import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { addMilliseconds } from "../../utils/time.ts";
import {
  awaitProcessorResult,
  getPaymentProcessor,
  PROCESSOR_TIMEOUT_MS,
} from "./call-processor.ts";
import type { ProcessorResult } from "../../vendors/payment-processor.ts";
import { processBatch } from "./process-batch.ts";

/** Longer than the timeout, so that no key is voided while its request awaits the processor. */
export const RECONCILE_AFTER_MS = 2 * PROCESSOR_TIMEOUT_MS;

/** Pending operations that started at or before this time are due for reconciliation. */
export function getReconciliationCutoff({ clock }: ServerContext): Date {
  return addMilliseconds(clock.now(), -RECONCILE_AFTER_MS);
}

/** Settles each pending refund or payout with the processor's final result. A row's id is its idempotency key. */
export function reconcileOperations<Row extends { id: string }>(
  context: ServerContext,
  pendingRows: Row[],
  settleRow: (
    transaction: Transaction,
    row: Row,
    result: ProcessorResult,
  ) => Promise<void>,
): Promise<void> {
  return processBatch(context, pendingRows, async (row) => {
    const result = await awaitProcessorResult(
      context,
      `reconciliation of ${row.id}`,
      getPaymentProcessor(context).findOrVoidOperation(row.id),
    );

    if (result && result.outcome !== "pending") {
      await runInTransaction(context, (transaction) =>
        settleRow(transaction, row, result),
      );
    }
  });
}
