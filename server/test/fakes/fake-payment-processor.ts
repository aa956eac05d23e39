import { randomUUID } from "node:crypto";
import type {
  PaymentProcessor,
  ProcessorOperation,
  ProcessorResult,
} from "../../src/vendors/payment-processor.ts";

export const CAPTURED_CARD_NUMBER = "4242424242424242";
export const DECLINED_CARD_NUMBER = "4000000000000002";
/** A bank account that cannot be connected. */
export const DECLINED_ACCOUNT_NUMBER = "000111111116";
/** A bank account that can be connected but declines every payout. */
export const CLOSED_ACCOUNT_NUMBER = "000111111113";

export interface LedgerEntry {
  type: "charge" | "refund" | "payout" | "void";
  amountCents: number;
  result: ProcessorResult;
}

export interface FakePaymentProcessor extends PaymentProcessor {
  /** Every operation, by idempotency key. Entries are plain JSON. */
  ledger: Map<string, LedgerEntry>;
}

/** An in-memory processor. It accepts every card and account except the declined and closed ones above. */
export function createFakePaymentProcessor(): FakePaymentProcessor {
  const ledger = new Map<string, LedgerEntry>();
  const closedAccountIds = new Set<string>();
  const refundedOrderIds = new Set<string>();

  /** The first entry for a key is final. */
  function recordEntry(
    idempotencyKey: string,
    newEntry: LedgerEntry,
  ): ProcessorResult {
    const entry = ledger.get(idempotencyKey) ?? newEntry;
    ledger.set(idempotencyKey, entry);
    return entry.result;
  }

  function recordOperation(
    type: LedgerEntry["type"],
    { idempotencyKey, amountCents }: ProcessorOperation,
    isDeclined: boolean,
  ): ProcessorResult {
    return recordEntry(idempotencyKey, {
      type,
      amountCents,
      result: isDeclined
        ? { outcome: "declined" }
        : { outcome: "succeeded", orderId: `${type}_${randomUUID()}` },
    });
  }

  return {
    ledger,

    async chargeCard(charge) {
      return recordOperation(
        "charge",
        charge,
        charge.card.number === DECLINED_CARD_NUMBER,
      );
    },

    async refundCharge(refund) {
      const result = recordOperation(
        "refund",
        refund,
        refundedOrderIds.has(refund.orderId),
      );
      if (result.outcome === "succeeded") {
        refundedOrderIds.add(refund.orderId);
      }

      return result;
    },

    async createPayoutAccount({ accountNumber }) {
      if (accountNumber === DECLINED_ACCOUNT_NUMBER) {
        return { outcome: "declined" };
      }

      const accountId = `account_${randomUUID()}`;
      if (accountNumber === CLOSED_ACCOUNT_NUMBER) {
        closedAccountIds.add(accountId);
      }

      return { outcome: "succeeded", accountId };
    },

    async sendPayout(payout) {
      return recordOperation(
        "payout",
        payout,
        closedAccountIds.has(payout.accountId),
      );
    },

    async findOrVoidOperation(idempotencyKey) {
      return recordEntry(idempotencyKey, {
        type: "void",
        amountCents: 0,
        result: { outcome: "voided" },
      });
    },
  };
}
