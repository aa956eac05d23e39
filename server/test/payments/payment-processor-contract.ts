import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { describePayoutAccountContract } from "./payout-account-contract.ts";
import { describePendingChargeContract } from "./pending-charge-contract.ts";

function createOperation(values) {
  return { idempotencyKey: randomUUID(), amountCents: 80_000, ...values };
}

/**
 * The behaviour that the server requires of a `PaymentProcessor`. Call it for a new adapter with its
 * vendor's test cards and accounts. `declinedCard` can be saved but declines charges, and
 * `closedBankAccount` can be connected but declines payouts. See the two contracts that it includes for the rest.
 */
export function describePaymentProcessorContract(processor, fixtures) {
  const {
    card,
    declinedCard,
    invalidCard,
    bankAccount,
    declinedBankAccount,
    closedBankAccount,
  } = fixtures;

  describePendingChargeContract(processor, fixtures);
  describePayoutAccountContract(processor, fixtures);

  function createAccount(account) {
    return processor.createPayoutAccount({
      ...account,
      idempotencyKey: randomUUID(),
    });
  }

  async function createTokenCharge(savedCard = card) {
    const { cardToken } = await processor.saveCard(savedCard);
    return createOperation({ cardToken, isAutomatic: true });
  }

  async function createCharge() {
    return createOperation({ card });
  }

  async function createRefund() {
    const { orderId } = await processor.chargeCard(await createCharge());
    return createOperation({ orderId });
  }

  async function createPayout(account = bankAccount) {
    const { accountId } = await createAccount(account);
    return createOperation({ accountId });
  }

  describe.each([
    ["chargeCard", createCharge],
    ["chargeToken", createTokenCharge],
    ["refundCharge", createRefund],
    ["sendPayout", createPayout],
  ])("%s", (methodName, createRequest) => {
    it("succeeds with an order id", async () => {
      const result = await processor[methodName](await createRequest());

      expect(result).toEqual({
        outcome: "succeeded",
        orderId: expect.any(String),
      });
    });

    it("returns the first result for a repeated key", async () => {
      const request = await createRequest();
      const firstResult = await processor[methodName](request);

      expect(await processor[methodName](request)).toEqual(firstResult);
    });

    it("returns one order for simultaneous requests with one key", async () => {
      const request = await createRequest();

      const [firstResult, secondResult] = await Promise.all([
        processor[methodName](request),
        processor[methodName](request),
      ]);

      expect(secondResult).toEqual(firstResult);
    });

    it("has its result found by findOrVoidOperation", async () => {
      const request = await createRequest();
      const result = await processor[methodName](request);

      expect(
        await processor.findOrVoidOperation(request.idempotencyKey),
      ).toEqual(result);
    });

    it("refuses a key that was voided", async () => {
      const request = await createRequest();
      await processor.findOrVoidOperation(request.idempotencyKey);

      expect(await processor[methodName](request)).toEqual({
        outcome: "voided",
      });
    });
  });

  it("returns a card token that does not contain the number", async () => {
    const { cardToken } = await processor.saveCard(card);

    expect(cardToken).not.toContain(card.number);
  });

  it("refunds one charge in several parts", async () => {
    const { orderId } = await createRefund();
    await processor.refundCharge(
      createOperation({ orderId, amountCents: 30_000 }),
    );

    const result = await processor.refundCharge(
      createOperation({ orderId, amountCents: 50_000 }),
    );

    expect(result.outcome).toBe("succeeded");
  });

  describe("findOrVoidOperation", () => {
    it("voids an unknown key", async () => {
      expect(await processor.findOrVoidOperation(randomUUID())).toEqual({
        outcome: "voided",
      });
    });

    it("finds a declined charge", async () => {
      const charge = createOperation({ card: declinedCard });
      await processor.chargeCard(charge);

      expect(
        await processor.findOrVoidOperation(charge.idempotencyKey),
      ).toEqual({ outcome: "declined" });
    });
  });

  describe("the declined outcome", () => {
    it("is returned for a declined card", async () => {
      const result = await processor.chargeCard(
        createOperation({ card: declinedCard }),
      );

      expect(result).toEqual({ outcome: "declined" });
    });

    it("is returned for the token of a declined card", async () => {
      expect(
        await processor.chargeToken(await createTokenCharge(declinedCard)),
      ).toEqual({ outcome: "declined" });
    });

    it("is returned for a card that cannot be saved", async () => {
      expect(await processor.saveCard(invalidCard)).toEqual({
        outcome: "declined",
      });
    });

    it("is returned for a refund above what is left of its charge", async () => {
      const refund = await createRefund();
      await processor.refundCharge(refund);

      const result = await processor.refundCharge({
        ...refund,
        idempotencyKey: randomUUID(),
        amountCents: 1,
      });

      expect(result).toEqual({ outcome: "declined" });
    });

    it("is returned for an invalid bank account", async () => {
      expect(await createAccount(declinedBankAccount)).toEqual({
        outcome: "declined",
      });
    });

    it("is returned for a payout to a closed account", async () => {
      const result = await processor.sendPayout(
        await createPayout(closedBankAccount),
      );

      expect(result).toEqual({ outcome: "declined" });
    });
  });
}
