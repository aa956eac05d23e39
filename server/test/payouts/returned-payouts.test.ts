import { expect, it } from "vitest";
import { recordReturnedPayouts } from "../../src/modules/payouts/record-returned-payouts.ts";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { refundPart } from "../factories/payments.ts";
import { createDuePayout, fetchEarnings } from "../factories/payouts.ts";
import { RETURNING_ACCOUNT_NUMBER } from "../fakes/fake-payout-accounts.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import { context } from "../support/test-server.ts";

async function createSentPayout(
  accountValues = { accountNumber: RETURNING_ACCOUNT_NUMBER },
) {
  const paidJob = await createDuePayout(accountValues);
  await sendDuePayouts(context);
  return paidJob;
}

it("reports a returned payout, and schedules its earnings again", async () => {
  const { mechanic } = await createSentPayout();

  await recordReturnedPayouts(context);

  expect(await fetchEarnings(mechanic)).toMatchObject({
    failedPayout: { amountCents: 68_000, failureReason: "returned" },
    nextPayoutCents: 68_000,
    nextPayoutDate: "2027-01-15",
  });
});

it("records a return once", async () => {
  const { mechanic } = await createSentPayout();

  await Promise.all([
    recordReturnedPayouts(context),
    recordReturnedPayouts(context),
  ]);

  const notifications = await listNotifications(mechanic, "payout");
  expect(notifications.map(({ title }) => title).sort()).toEqual([
    "Payout failed: $680.00",
    "Payout sent: $680.00",
  ]);
});

it("deducts the share of a refund that was made after sending", async () => {
  const { job, mechanic } = await createSentPayout();
  await refundPart(job, 10_000);

  await recordReturnedPayouts(context);

  expect((await fetchEarnings(mechanic)).nextPayoutCents).toBe(59_500);
});

it("leaves a payout that was not returned", async () => {
  const { mechanic } = await createSentPayout({});

  await recordReturnedPayouts(context);

  expect(await fetchEarnings(mechanic)).toMatchObject({
    failedPayout: null,
    nextPayoutCents: 0,
  });
});

it("tells dispatchers of a return after the mechanic deleted their account", async () => {
  const { mechanic } = await createSentPayout();
  const dispatcher = await createDispatcher();
  await mechanic.client.delete("/me").expect(204);

  await recordReturnedPayouts(context);

  expect(await listNotifications(dispatcher, "job_attention")).toMatchObject([
    {
      title: "Payout failed: $680.00",
      body: expect.stringContaining("still owed $680.00"),
    },
  ]);
});
