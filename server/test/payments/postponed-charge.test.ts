import { describe, expect, it } from "vitest";
import { chargeDueJobs } from "../../src/modules/payments/charge-due-jobs.ts";
import { sendPaymentReminders } from "../../src/modules/payments/send-payment-reminders.ts";
import { HOUR_MS } from "../../src/utils/time.ts";
import {
  postChangeDecision,
  requestChange,
} from "../factories/change-requests.ts";
import { fetchJob } from "../factories/jobs.ts";
import { createDoneBackedJob } from "../factories/saved-cards.ts";
import { listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { listLedgerAmounts } from "../support/processor.ts";
import { clock, context } from "../support/test-server.ts";

describe.each([
  ["withdraw", "mechanic"],
  ["decline", "operator"],
])("the automatic charge after a %s of the pending change", (action, role) => {
  async function endChangeAfterHours(hourCount) {
    const doneJob = await createDoneBackedJob();
    const change = await requestChange(doneJob.mechanic, doneJob.job, {
      addHours: 0,
    });
    const { automaticCharge } = await fetchJob(doneJob.operator, doneJob.job);
    clock.advanceTime(hourCount * HOUR_MS);
    await sendPaymentReminders(context);

    await getSuccessBody(postChangeDecision(doneJob[role], change, action));
    return { ...doneJob, firstDueAt: automaticCharge.dueAt };
  }

  it.each([
    [23, []],
    [24, [80_000]],
  ])("%i hours later, has charged %j", async (hourCount, amountsCents) => {
    await endChangeAfterHours(50);

    clock.advanceTime(hourCount * HOUR_MS);
    await chargeDueJobs(context);

    expect(listLedgerAmounts("charge")).toEqual(amountsCents);
  });

  it("is announced again", async () => {
    const { operator } = await endChangeAfterHours(47);

    await sendPaymentReminders(context);

    expect(await listNotifications(operator, "charge_notice")).toHaveLength(2);
  });

  it("keeps a due time that is more than 24 hours away", async () => {
    const { job, operator, firstDueAt } = await endChangeAfterHours(23);

    expect((await fetchJob(operator, job)).automaticCharge.dueAt).toBe(
      firstDueAt,
    );
  });
});
