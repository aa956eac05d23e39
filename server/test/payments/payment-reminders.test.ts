import { expect, it } from "vitest";
import { sendPaymentReminders } from "../../src/modules/payments/send-payment-reminders.ts";
import { DAY_MS, HOUR_MS } from "../../src/utils/time.ts";
import { createDoneJob } from "../factories/jobs.ts";
import { createPaidJob, createPendingPayment } from "../factories/payments.ts";
import { listNotifications } from "../factories/users.ts";
import { clock, context } from "../support/test-server.ts";

it("reminds the operator once, 24 hours after the job is done", async () => {
  const { job, operator } = await createDoneJob();
  clock.advanceTime(DAY_MS);

  await sendPaymentReminders(context);
  await sendPaymentReminders(context);

  expect(await listNotifications(operator, "payment_reminder")).toMatchObject([
    { jobId: job.id },
  ]);
});

it.each([
  ["after 23 hours", createDoneJob, 23 * HOUR_MS],
  ["for a paid job", createPaidJob, DAY_MS],
  ["while a payment is pending", createPendingPayment, DAY_MS],
])("sends no reminder %s", async (_description, createJob, elapsedMs) => {
  const { operator } = await createJob();
  clock.advanceTime(elapsedMs);

  await sendPaymentReminders(context);

  expect(await listNotifications(operator, "payment_reminder")).toEqual([]);
});
