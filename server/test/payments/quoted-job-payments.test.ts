import { expect, it } from "vitest";
import {
  approveChange,
  createJobWithPendingChange,
} from "../factories/change-requests.ts";
import { advanceJob } from "../factories/jobs.ts";
import { createDoneRepeatJob, payJob } from "../factories/payments.ts";
import { fetchEarnings } from "../factories/payouts.ts";
import { listLedgerAmounts } from "../support/processor.ts";

it("discounts the labour and call-out of a repeat job", async () => {
  const { payment } = await payJob(await createDoneRepeatJob());

  expect(payment).toMatchObject({ discountCents: 2_250, totalCents: 62_750 });
});

it("credits the mechanic with the undiscounted net and all of the parts", async () => {
  const { mechanic } = await payJob(await createDoneRepeatJob());

  const { heldJobs } = await fetchEarnings(mechanic);

  expect(heldJobs).toMatchObject([
    { grossCents: 65_000, platformFeeCents: 6_750, mechanicNetCents: 58_250 },
  ]);
});

it("charges for an approved change request", async () => {
  const hiredJob = await createJobWithPendingChange();
  await approveChange(hiredJob.operator, hiredJob.changeRequest);

  await payJob(await advanceJob(hiredJob, "done"));

  expect(listLedgerAmounts("charge")).toEqual([93_500]);
});
