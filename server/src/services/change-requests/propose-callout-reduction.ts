import { randomUUID } from "node:crypto";
import type { Actor } from "../../actor.ts";
import { createRequestKey } from "../../db/idempotency.ts";
import type { Transaction } from "../../db/transaction.ts";
import { createCalloutReduction } from "../../domain/change-requests/callout-reduction.ts";
import {
  calculateChangePrices,
  createChangeAmounts,
} from "../../domain/change-requests/change-amounts.ts";
import { closePendingChange } from "../jobs/close-pending-change.ts";
import { getJobWithRates } from "../pricing/get-job-with-rates.ts";
import { createChangeRequest } from "./create-change-request.ts";

/**
 * For a locked job whose aircraft could not be reached. The proposal replaces a pending request.
 * Does nothing if it would not lower the total.
 */
export async function proposeCalloutReduction(
  transaction: Transaction,
  jobId: string,
  actor: Actor,
  calloutCents?: number,
): Promise<void> {
  const { job, rates } = await getJobWithRates(transaction.db, jobId, actor);
  const additions = createCalloutReduction(job, calloutCents);
  const { oldPrice, newPrice } = calculateChangePrices(
    createChangeAmounts(job, additions),
    job,
    rates,
  );
  if (newPrice.totalCents >= oldPrice.totalCents) {
    return;
  }

  await closePendingChange(transaction, jobId, "withdrawn", actor.id);
  await createChangeRequest(transaction, jobId, actor, {
    additions,
    reason:
      "The aircraft could not be reached, so only the call-out is charged.",
    photoKeys: [],
    requestKey: createRequestKey(randomUUID(), additions),
  });
}
