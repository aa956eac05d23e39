import { expect, it } from "vitest";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { reconcilePayouts } from "../../src/modules/payouts/reconcile-payouts.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createDuePayout,
  fetchEarnings,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import { CLOSED_ACCOUNT_NUMBER } from "../fakes/fake-payout-accounts.ts";
import { dropNextRequest, runReconciliation } from "../support/processor.ts";
import { clock, context } from "../support/test-server.ts";

async function createDeclinedPayout() {
  const duePayout = await createDuePayout({
    accountNumber: CLOSED_ACCOUNT_NUMBER,
  });
  await sendDuePayouts(context);
  return duePayout;
}

async function createVoidedPayout() {
  const duePayout = await createDuePayout();
  dropNextRequest("sendPayout");
  await sendDuePayouts(context);
  await runReconciliation(reconcilePayouts);
  return duePayout;
}

it.each([
  ["declined", createDeclinedPayout],
  ["voided", createVoidedPayout],
])("reports a %s payout in Earnings", async (failureReason, createPayout) => {
  const { mechanic } = await createPayout();

  const { failedPayout } = await fetchEarnings(mechanic);

  expect(failedPayout).toEqual({
    amountCents: 68_000,
    scheduledFor: "2027-01-08",
    failureReason,
  });
});

it("stops reporting a failure once the account is replaced", async () => {
  const { mechanic } = await createDeclinedPayout();

  await submitPayoutAccount(mechanic);

  expect(await fetchEarnings(mechanic)).toMatchObject({ failedPayout: null });
});

it("stops reporting a failure once a later payout is sent", async () => {
  const { mechanic } = await createVoidedPayout();
  clock.advanceTime(7 * DAY_MS);

  await sendDuePayouts(context);

  expect(await fetchEarnings(mechanic)).toMatchObject({ failedPayout: null });
});
