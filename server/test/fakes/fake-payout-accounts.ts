import type {
  PaymentProcessor,
  PayoutAccountResult,
} from "../../src/vendors/payment-processor.ts";

/** A bank account that cannot be connected. */
export const DECLINED_ACCOUNT_NUMBER = "000111111116";
/** A bank account that can be connected but declines every payout. */
export const CLOSED_ACCOUNT_NUMBER = "000111111113";
/** A bank account whose payouts succeed and are then returned. */
export const RETURNING_ACCOUNT_NUMBER = "000222222227";
/** A bank account that awaits its holder's identity checks. */
export const UNVERIFIED_ACCOUNT_NUMBER = "000333333335";

const ACCOUNT_BEHAVIORS: Partial<Record<string, string>> = {
  [DECLINED_ACCOUNT_NUMBER]: "declined",
  [CLOSED_ACCOUNT_NUMBER]: "closed",
  [RETURNING_ACCOUNT_NUMBER]: "returning",
  [UNVERIFIED_ACCOUNT_NUMBER]: "unverified",
};

/** An account's id names its behavior, so that it survives a restart of the dev server. */
export function getPayoutBehavior(accountId: string): string | undefined {
  return accountId.split("_")[0];
}

interface FakePayoutAccounts extends Pick<
  PaymentProcessor,
  "createPayoutAccount" | "getPayoutAccount"
> {
  answerVerification(accountId: string, isApproved: boolean): void;
}

export function createFakePayoutAccounts(pagesUrl: string): FakePayoutAccounts {
  const approvalsByAccountId = new Map<string, boolean>();

  async function getPayoutAccount(
    accountId: string,
  ): Promise<PayoutAccountResult> {
    const behavior = getPayoutBehavior(accountId);
    const isApproved =
      behavior === "unverified"
        ? approvalsByAccountId.get(accountId)
        : behavior !== "declined";

    if (isApproved === undefined) {
      return {
        outcome: "pending",
        accountId,
        verificationUrl: `${pagesUrl}/verifications/${accountId}`,
      };
    }
    return isApproved
      ? { outcome: "succeeded", accountId }
      : { outcome: "declined" };
  }

  return {
    getPayoutAccount,
    createPayoutAccount: ({ accountNumber, idempotencyKey }) =>
      getPayoutAccount(
        `${ACCOUNT_BEHAVIORS[accountNumber] ?? "account"}_${idempotencyKey}`,
      ),
    answerVerification: (accountId, isApproved) =>
      void approvalsByAccountId.set(accountId, isApproved),
  };
}
