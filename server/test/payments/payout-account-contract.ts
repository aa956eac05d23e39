import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";

/**
 * `unverifiedBankAccount` needs identity checks, which `answerVerification(url, isApproved)` passes or
 * fails. The payouts of `returningBankAccount` succeed and are then returned.
 */
export function describePayoutAccountContract(
  processor,
  {
    bankAccount,
    unverifiedBankAccount,
    returningBankAccount,
    answerVerification,
  },
) {
  function createAccount(account, idempotencyKey = randomUUID()) {
    return processor.createPayoutAccount({ ...account, idempotencyKey });
  }

  async function sendPayout(account) {
    const { accountId } = await createAccount(account);
    const idempotencyKey = randomUUID();
    const result = await processor.sendPayout({
      idempotencyKey,
      amountCents: 68_000,
      accountId,
    });
    return { idempotencyKey, ...result };
  }

  describe("a payout account", () => {
    it("is created once for a repeated key", async () => {
      const idempotencyKey = randomUUID();
      const firstResult = await createAccount(bankAccount, idempotencyKey);

      expect(await createAccount(bankAccount, idempotencyKey)).toEqual(
        firstResult,
      );
    });

    it("is pending with a URL until its identity checks are answered", async () => {
      const { accountId } = await createAccount(unverifiedBankAccount);

      expect(await processor.getPayoutAccount(accountId)).toEqual({
        outcome: "pending",
        accountId,
        verificationUrl: expect.stringMatching(/^https:/),
      });
    });

    it.each([
      [true, "succeeded"],
      [false, "declined"],
    ])("after checks with isApproved %s is %s", async (isApproved, outcome) => {
      const { accountId, verificationUrl } = await createAccount(
        unverifiedBankAccount,
      );

      await answerVerification(verificationUrl, isApproved);

      await expect
        .poll(() => processor.getPayoutAccount(accountId))
        .toMatchObject({ outcome });
    });
  });

  describe("listReturnedPayouts", () => {
    const sentSince = new Date(0);

    it("lists a payout that succeeded and was returned", async () => {
      const { idempotencyKey, outcome } =
        await sendPayout(returningBankAccount);

      expect(outcome).toBe("succeeded");
      await expect
        .poll(() => processor.listReturnedPayouts(sentSince))
        .toContain(idempotencyKey);
    });

    it("omits a payout that arrived", async () => {
      const { idempotencyKey } = await sendPayout(bankAccount);

      expect(await processor.listReturnedPayouts(sentSince)).not.toContain(
        idempotencyKey,
      );
    });
  });
}
