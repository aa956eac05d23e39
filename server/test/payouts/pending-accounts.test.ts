import { expect, it, vi } from "vitest";
import { checkPendingAccounts } from "../../src/modules/payouts/check-pending-accounts.ts";
import { createPaidJob } from "../factories/payments.ts";
import {
  createMechanicWithPayoutAccount,
  fetchEarnings,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import {
  createApprovedMechanic,
  listNotifications,
} from "../factories/users.ts";
import { UNVERIFIED_ACCOUNT_NUMBER } from "../fakes/fake-payout-accounts.ts";
import { getSuccessBody } from "../support/clients.ts";
import { context, paymentProcessor } from "../support/test-server.ts";

/** Returns the processor's id for the account. */
async function connectUnverifiedAccount(mechanic) {
  const { pendingAccount } = await getSuccessBody(
    submitPayoutAccount(mechanic, { accountNumber: UNVERIFIED_ACCOUNT_NUMBER }),
  );
  return pendingAccount.verificationUrl.split("/").at(-1);
}

it("holds the funds during the identity checks", async () => {
  const { mechanic } = await createPaidJob();
  await connectUnverifiedAccount(mechanic);

  await checkPendingAccounts(context);

  expect(await fetchEarnings(mechanic)).toMatchObject({
    heldCents: 68_000,
    payoutAccountLast4: null,
    pendingAccount: { accountLast4: "3335" },
  });
});

it("schedules the held funds once the checks pass", async () => {
  const { mechanic } = await createPaidJob();
  paymentProcessor.answerVerification(
    await connectUnverifiedAccount(mechanic),
    true,
  );

  const earnings = await getSuccessBody(
    mechanic.client.post("/mechanic/payout-account/check"),
  );

  expect(earnings).toMatchObject({
    nextPayoutCents: 68_000,
    payoutAccountLast4: "3335",
    pendingAccount: null,
  });
});

it("keeps the earlier account and tells the mechanic when the checks fail", async () => {
  const mechanic = await createMechanicWithPayoutAccount();
  paymentProcessor.answerVerification(
    await connectUnverifiedAccount(mechanic),
    false,
  );

  await checkPendingAccounts(context);

  expect(await fetchEarnings(mechanic)).toMatchObject({
    payoutAccountLast4: "6789",
    pendingAccount: null,
  });
  expect(await listNotifications(mechanic, "payout")).toMatchObject([
    { title: "Payout account not verified" },
  ]);
});

it("ignores the checks of an account that was replaced", async () => {
  const mechanic = await createApprovedMechanic();
  const accountId = await connectUnverifiedAccount(mechanic);
  await getSuccessBody(submitPayoutAccount(mechanic));
  paymentProcessor.answerVerification(accountId, true);

  await checkPendingAccounts(context);

  expect((await fetchEarnings(mechanic)).payoutAccountLast4).toBe("6789");
});

it("repeats the idempotency key of a repeated request", async () => {
  const mechanic = await createApprovedMechanic();
  const createAccount = vi.spyOn(paymentProcessor, "createPayoutAccount");

  for (const clientId of ["first", "first", "second"]) {
    await getSuccessBody(submitPayoutAccount(mechanic, { clientId }));
  }

  const keys = createAccount.mock.calls.map(
    ([account]) => account.idempotencyKey,
  );
  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});
