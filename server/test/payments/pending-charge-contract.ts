import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";

/**
 * `confirmationCard` needs the cardholder's confirmation, which `answerConfirmation(url, isApproved)`
 * gives or refuses. The charges of `pendingCard` are pending and then succeed.
 */
export function describePendingChargeContract(
  processor,
  { confirmationCard, pendingCard, answerConfirmation },
) {
  async function startCharge(card) {
    const idempotencyKey = randomUUID();
    const result = await processor.chargeCard({
      idempotencyKey,
      amountCents: 80_000,
      card,
    });
    return { idempotencyKey, ...result };
  }

  it("reports a charge as pending until the bank answers", async () => {
    const charge = await startCharge(pendingCard);

    expect(charge).toMatchObject({ outcome: "pending", confirmationUrl: null });
    await expect
      .poll(() => processor.findOrVoidOperation(charge.idempotencyKey))
      .toMatchObject({ outcome: "succeeded" });
  });

  describe("a charge that needs confirmation", () => {
    it("is not voided by findOrVoidOperation", async () => {
      const { idempotencyKey } = await startCharge(confirmationCard);

      expect(await processor.findOrVoidOperation(idempotencyKey)).toEqual({
        outcome: "pending",
        confirmationUrl: expect.stringMatching(/^https:/),
      });
    });

    it.each([
      [true, "succeeded"],
      [false, "declined"],
    ])(
      "after an answer with isApproved %s is %s",
      async (isApproved, outcome) => {
        const { idempotencyKey, confirmationUrl } =
          await startCharge(confirmationCard);

        await answerConfirmation(confirmationUrl, isApproved);

        expect(
          await processor.findOrVoidOperation(idempotencyKey),
        ).toMatchObject({ outcome });
      },
    );

    it("cannot be confirmed after cancelCharge", async () => {
      const { idempotencyKey, confirmationUrl } =
        await startCharge(confirmationCard);

      await processor.cancelCharge(idempotencyKey);
      await answerConfirmation(confirmationUrl, true);

      expect(await processor.findOrVoidOperation(idempotencyKey)).toEqual({
        outcome: "voided",
      });
    });

    it("cannot be cancelled after its confirmation", async () => {
      const { idempotencyKey, confirmationUrl } =
        await startCharge(confirmationCard);

      await answerConfirmation(confirmationUrl, true);

      expect(await processor.cancelCharge(idempotencyKey)).toMatchObject({
        outcome: "succeeded",
      });
    });
  });
}
