import { onTestFinished, vi } from "vitest";
import { RECONCILE_AFTER_MS } from "../../src/services/payments/reconciliation.ts";
import { clock, context, paymentProcessor } from "./test-server.ts";
import { waitUntil } from "./wait-until.ts";

/** The amounts in cents of the ledger's successful operations of one type. */
export function listLedgerAmounts(type) {
  return [...paymentProcessor.ledger.values()]
    .filter(
      (entry) => entry.type === type && entry.result.outcome === "succeeded",
    )
    .map((entry) => entry.amountCents);
}

export function hasProcessorSucceeded(idempotencyKey) {
  return (
    paymentProcessor.ledger.get(idempotencyKey)?.result.outcome === "succeeded"
  );
}

/** The next call rejects without reaching the processor. */
export function dropNextRequest(methodName) {
  vi.spyOn(paymentProcessor, methodName).mockRejectedValueOnce(
    new Error("connect ECONNREFUSED"),
  );
}

/** The next call takes effect and then rejects. */
export function dropNextReply(methodName) {
  const callMethod = paymentProcessor[methodName];
  vi.spyOn(paymentProcessor, methodName).mockImplementationOnce(
    async (operation) => {
      await callMethod(operation);
      throw new Error("read ECONNRESET");
    },
  );
}

/**
 * Calls `startOperation` and suspends its processor call in transit. The returned function delivers
 * the call and resolves with the operation's result.
 */
export async function suspendProcessorCall(methodName, startOperation) {
  const callMethod = paymentProcessor[methodName];
  let deliverCall;
  vi.spyOn(paymentProcessor, methodName).mockImplementationOnce(
    async (operation) => {
      await new Promise((resolve) => (deliverCall = resolve));
      return callMethod(operation);
    },
  );

  const result = Promise.resolve(startOperation());
  await waitUntil(() => deliverCall);

  return () => {
    deliverCall();
    return result;
  };
}

/** Runs a reconciliation command once the pending operations are old enough for it. */
export function runReconciliation(reconcileCommand, serverContext = context) {
  clock.advanceTime(RECONCILE_AFTER_MS);
  return reconcileCommand(serverContext);
}

export function removePaymentProcessor() {
  context.paymentProcessor = undefined;
  onTestFinished(() => {
    context.paymentProcessor = paymentProcessor;
  });
}
