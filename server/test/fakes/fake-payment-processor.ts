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
  /** The charge that a refund is of. */
  orderId?: string;
}

export interface FakePaymentProcessor extends PaymentProcessor {
  /** Every operation, by idempotency key. Entries are plain JSON. */
  ledger: Map<string, LedgerEntry>;
}

/** An in-memory processor. It accepts every card and account except the declined and closed ones above. */
export function createFakePaymentProcessor(): FakePaymentProcessor {
  const ledger = new Map<string, LedgerEntry>();
  const closedAccountIds = new Set<string>();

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
    {
      idempotencyKey,
      amountCents,
      orderId,
    }: ProcessorOperation & { orderId?: string },
    isDeclined: boolean,
  ): ProcessorResult {
    return recordEntry(idempotencyKey, {
      type,
      amountCents,
      orderId,
      result: isDeclined
        ? { outcome: "declined" }
        : { outcome: "succeeded", orderId: `${type}_${randomUUID()}` },
    });
  }

  /** A charge that is not in the ledger, as after a restart of the dev server, has no limit. */
  function getRefundableCents(orderId: string): number {
    let chargedCents = Infinity;
    let refundedCents = 0;

    for (const { result, ...entry } of ledger.values()) {
      if (result.outcome === "succeeded" && result.orderId === orderId) {
        chargedCents = entry.amountCents;
      } else if (result.outcome === "succeeded" && entry.orderId === orderId) {
        refundedCents += entry.amountCents;
      }
    }
    return chargedCents - refundedCents;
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
      return recordOperation(
        "refund",
        refund,
        refund.amountCents > getRefundableCents(refund.orderId),
      );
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
