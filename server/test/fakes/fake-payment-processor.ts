import { randomUUID } from "node:crypto";
import type {
  ChargeResult,
  PaymentProcessor,
  ProcessorOperation,
  ProcessorResult,
} from "../../src/vendors/payment-processor.ts";
import {
  createFakePayoutAccounts,
  getPayoutBehavior,
} from "./fake-payout-accounts.ts";

export const CAPTURED_CARD_NUMBER = "4242424242424242";
/** A card that can be saved but declines every charge. */
export const DECLINED_CARD_NUMBER = "4000000000000002";
/** A card that can be neither saved nor charged. */
export const INVALID_CARD_NUMBER = "4000000000000069";
/** A card whose charges await the cardholder's confirmation. */
export const CONFIRMATION_CARD_NUMBER = "4000000000003220";
/** A card whose charges are pending, and succeed when they are next looked up. */
export const PENDING_CARD_NUMBER = "4000000000000077";

const CARD_BEHAVIORS: Partial<Record<string, string>> = {
  [DECLINED_CARD_NUMBER]: "declined",
  [INVALID_CARD_NUMBER]: "declined",
  [CONFIRMATION_CARD_NUMBER]: "confirmation",
  [PENDING_CARD_NUMBER]: "pending",
};

export interface LedgerEntry {
  type: "charge" | "refund" | "payout" | "void";
  amountCents: number;
  result: ChargeResult;
  /** The charge that a refund is of. */
  orderId?: string;
  /** The bank returned the payout after it had succeeded. */
  isReturned?: boolean;
}

export interface FakePaymentProcessor extends PaymentProcessor {
  /** Every operation, by idempotency key. Entries are plain JSON. */
  ledger: Map<string, LedgerEntry>;
  /** What the cardholder does at a `confirmationUrl`. */
  answerConfirmation(idempotencyKey: string, isApproved: boolean): void;
  /** What the account holder does at a `verificationUrl`. */
  answerVerification(accountId: string, isApproved: boolean): void;
}

function createResult(
  type: LedgerEntry["type"],
  isApproved: boolean,
): ProcessorResult {
  return isApproved
    ? { outcome: "succeeded", orderId: `${type}_${randomUUID()}` }
    : { outcome: "declined" };
}

/** An in-memory processor that accepts every card except those above. `pagesUrl` is the base of the URLs that it returns. */
export function createFakePaymentProcessor(
  pagesUrl = "https://processor.example",
): FakePaymentProcessor {
  const ledger = new Map<string, LedgerEntry>();

  /** The first entry for a key is kept. */
  function recordEntry(
    idempotencyKey: string,
    newEntry: LedgerEntry,
  ): ChargeResult {
    const entry = ledger.get(idempotencyKey) ?? newEntry;
    ledger.set(idempotencyKey, entry);
    return entry.result;
  }

  function recordFinalEntry(
    idempotencyKey: string,
    newEntry: LedgerEntry,
  ): ProcessorResult {
    const result = recordEntry(idempotencyKey, newEntry);
    if (result.outcome === "pending") {
      throw new Error(`idempotencyKey ${idempotencyKey} belongs to a charge`);
    }

    return result;
  }

  function recordCharge(
    { idempotencyKey, amountCents }: ProcessorOperation,
    behavior?: string,
  ): ChargeResult {
    const confirmationUrl =
      behavior === "confirmation"
        ? `${pagesUrl}/confirmations/${idempotencyKey}`
        : null;

    return recordEntry(idempotencyKey, {
      type: "charge",
      amountCents,
      result:
        behavior === "confirmation" || behavior === "pending"
          ? { outcome: "pending", confirmationUrl }
          : createResult("charge", behavior !== "declined"),
    });
  }

  function settleConfirmation(
    idempotencyKey: string,
    result: ProcessorResult,
  ): void {
    const entry = ledger.get(idempotencyKey);
    if (
      entry?.result.outcome === "pending" &&
      entry.result.confirmationUrl !== null
    ) {
      entry.result = result;
    }
  }

  async function findOrVoidOperation(
    idempotencyKey: string,
  ): Promise<ChargeResult> {
    const entry = ledger.get(idempotencyKey);
    if (
      entry?.result.outcome === "pending" &&
      entry.result.confirmationUrl === null
    ) {
      entry.result = createResult("charge", true);
    }

    return recordEntry(idempotencyKey, {
      type: "void",
      amountCents: 0,
      result: { outcome: "voided" },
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
    findOrVoidOperation,
    ...createFakePayoutAccounts(pagesUrl),

    chargeCard: async (charge) =>
      recordCharge(charge, CARD_BEHAVIORS[charge.card.number]),

    // The token names the card's behavior, so that it survives a restart of the dev server.
    saveCard: async ({ number }) =>
      number === INVALID_CARD_NUMBER
        ? { outcome: "declined" }
        : {
            outcome: "succeeded",
            cardToken: `${CARD_BEHAVIORS[number] ?? "card"}_${randomUUID()}`,
          },

    chargeToken: async (charge) =>
      recordCharge(charge, charge.cardToken.split("_")[0]),

    answerConfirmation: (idempotencyKey, isApproved) =>
      settleConfirmation(idempotencyKey, createResult("charge", isApproved)),

    cancelCharge(idempotencyKey) {
      settleConfirmation(idempotencyKey, { outcome: "voided" });
      return findOrVoidOperation(idempotencyKey);
    },

    refundCharge: async ({ idempotencyKey, amountCents, orderId }) =>
      recordFinalEntry(idempotencyKey, {
        type: "refund",
        amountCents,
        orderId,
        result: createResult(
          "refund",
          amountCents <= getRefundableCents(orderId),
        ),
      }),

    sendPayout: async ({ idempotencyKey, amountCents, accountId }) =>
      recordFinalEntry(idempotencyKey, {
        type: "payout",
        amountCents,
        result: createResult(
          "payout",
          getPayoutBehavior(accountId) !== "closed",
        ),
        isReturned: getPayoutBehavior(accountId) === "returning",
      }),

    listReturnedPayouts: async () =>
      [...ledger]
        .filter(([, entry]) => entry.isReturned)
        .map(([idempotencyKey]) => idempotencyKey),
  };
}
