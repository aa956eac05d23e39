import { describe, expect, it } from "vitest";
import { chargeDueJobs } from "../../src/modules/payments/charge-due-jobs.ts";
import { reconcilePayments } from "../../src/modules/payments/reconcile-payments.ts";
import { sendPaymentReminders } from "../../src/modules/payments/send-payment-reminders.ts";
import { HOUR_MS } from "../../src/utils/time.ts";
import {
  approveChange,
  declineChange,
  requestChange,
} from "../factories/change-requests.ts";
import {
  postIncidentReport,
  postResolution,
} from "../factories/incident-reports.ts";
import { createDoneJob, fetchJob } from "../factories/jobs.ts";
import { submitPayment } from "../factories/payments.ts";
import {
  chargeAfterHours,
  createDoneBackedJob,
  createDueCharge,
  submitCard,
} from "../factories/saved-cards.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import {
  dropNextReply,
  dropNextRequest,
  listLedgerAmounts,
  runReconciliation,
  suspendProcessorCall,
} from "../support/processor.ts";
import { clock, context } from "../support/test-server.ts";

const PARTS_CHANGE = { addHours: 0, addPartsCents: 8_500 };

describe("the schedule", () => {
  it.each([
    [47, []],
    [48, [80_000]],
  ])("after %i hours has charged %j", async (hourCount, expectedAmounts) => {
    await createDoneBackedJob();

    await chargeAfterHours(hourCount);

    expect(listLedgerAmounts("charge")).toEqual(expectedAmounts);
  });

  it("tells the operator what was charged", async () => {
    const { operator } = await createDueCharge();

    await chargeDueJobs(context);

    expect(await listNotifications(operator, "job_paid")).toMatchObject([
      { body: "$800.00 was charged to your Visa ending 4242." },
    ]);
  });

  it("does not charge a job that was posted before the card was saved", async () => {
    const { operator } = await createDoneJob();
    await getSuccessBody(submitCard(operator));

    await chargeAfterHours(48);

    expect(listLedgerAmounts("charge")).toEqual([]);
  });

  it("restarts at an approved change", async () => {
    const { job, operator, mechanic } = await createDueCharge();
    await approveChange(
      operator,
      await requestChange(mechanic, job, PARTS_CHANGE),
    );

    await chargeAfterHours(47);
    expect(listLedgerAmounts("charge")).toEqual([]);

    await chargeAfterHours(1);
    expect(listLedgerAmounts("charge")).toEqual([88_500]);
  });

  it("gives an account's second due job the repeat discount", async () => {
    const { operator } = await createDoneBackedJob();
    await createDoneJob({ operator });

    await chargeAfterHours(48);

    expect(listLedgerAmounts("charge")).toEqual([80_000, 76_000]);
  });

  it("is announced at Done", async () => {
    const { operator } = await createDoneBackedJob();

    expect(await listNotifications(operator, "job_status")).toContainEqual(
      expect.objectContaining({
        body: expect.stringContaining("charged in 48 hours"),
      }),
    );
  });

  it("is announced again a day before the charge", async () => {
    const { operator } = await createDoneBackedJob();
    clock.advanceTime(24 * HOUR_MS);

    await sendPaymentReminders(context);

    expect(await listNotifications(operator, "charge_notice")).toMatchObject([
      { body: expect.stringContaining("$800.00 will be charged") },
    ]);
  });
});

describe("a hold", () => {
  it("lasts while a change is pending", async () => {
    const { job, operator, mechanic } = await createDueCharge();
    const change = await requestChange(mechanic, job, PARTS_CHANGE);

    await chargeDueJobs(context);
    expect((await fetchJob(operator, job)).automaticCharge.status).toBe(
      "held_by_change",
    );

    await declineChange(operator, change);
    await chargeAfterHours(24);
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });

  it("lasts while the operator's report is open", async () => {
    const { job, operator } = await createDueCharge();
    const report = await getSuccessBody(postIncidentReport(operator, job));

    await chargeDueJobs(context);
    expect((await fetchJob(operator, job)).automaticCharge.status).toBe(
      "held_by_report",
    );

    await getSuccessBody(postResolution(await createDispatcher(), report));
    await chargeDueJobs(context);
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });

  it("does not reveal the operator's report to the mechanic", async () => {
    const { job, operator, mechanic } = await createDoneBackedJob();

    await getSuccessBody(postIncidentReport(operator, job));

    expect((await fetchJob(mechanic, job)).automaticCharge).toBeNull();
  });

  it("does not follow from the mechanic's report", async () => {
    const { job, mechanic } = await createDueCharge();
    await getSuccessBody(postIncidentReport(mechanic, job));

    await chargeDueJobs(context);

    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });
});

describe("charges once", () => {
  it.each([
    ["request", dropNextRequest],
    ["reply", dropNextReply],
  ])("when the processor's %s is lost", async (_name, dropNextCall) => {
    const { job, operator } = await createDueCharge();
    dropNextCall("chargeToken");
    await chargeDueJobs(context);

    await runReconciliation(reconcilePayments);
    await chargeDueJobs(context);

    expect(listLedgerAmounts("charge")).toEqual([80_000]);
    expect((await fetchJob(operator, job)).status).toBe("paid");
  });

  it("when the operator pays during the automatic charge", async () => {
    const doneJob = await createDueCharge();
    const deliverCharge = await suspendProcessorCall("chargeToken", () =>
      chargeDueJobs(context),
    );

    const response = await submitPayment(doneJob);
    await deliverCharge();

    expect(response.body.code).toBe("payment_pending");
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });

  it("when two runs and the operator start together", async () => {
    const doneJob = await createDueCharge();

    await Promise.all([
      chargeDueJobs(context),
      submitPayment(doneJob),
      chargeDueJobs(context),
    ]);

    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });
});
