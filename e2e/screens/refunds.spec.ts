import { randomUUID } from "node:crypto";
import { DAY_MS } from "../../src/utils/time";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { advanceJob, createHiredJob } from "../factories/jobs";
import {
  connectPayoutAccount,
  createPaidBudgetJob,
} from "../factories/mechanic-history";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findField,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

const REASON = "One hour was billed twice.";

async function refundPart(server, job, amountCents) {
  const dispatcher = await createDispatcher(server);
  await dispatcher.api.post(`/dispatch/jobs/${job.id}/refund`, {
    reason: REASON,
    clientId: randomUUID(),
    amountCents,
  });
}

/** A $650 job of which $100 was refunded. */
async function createPartlyRefundedJob(server, values) {
  const paidJob = await advanceJob(
    await createHiredJob(server, values),
    "paid",
  );
  await refundPart(server, paidJob.job, 10_000);
  return paidJob;
}

test("a second partial refund", async ({ server, openApp }) => {
  const { job } = await createPartlyRefundedJob(server);
  const page = await openApp(await createDispatcher(server), `/jobs/${job.id}`);
  await expect(findText(page, "Partial refund")).toBeVisible();
  await captureScreen(page, "refunds/dispatcher-headline");

  await tapButton(page, "Refund");
  await fillField(page, "Amount", "600");
  await fillField(page, "Reason", "The call-out was agreed at $100.");
  await tapButton(findSheet(page), "Refund");
  await captureScreen(page, "refunds/amount-too-large");

  await fillField(page, "Amount", "50");
  await captureScreen(page, "refunds/sheet");

  await tapButton(findSheet(page), "Refund $50.00");
  await findText(page, "−$150.00").waitFor();
  await findText(page, "Mechanic's earnings").scrollIntoViewIfNeeded();
  await captureScreen(page, "refunds/dispatcher-job");

  await tapButton(page, "Refund");
  await expect(findField(page, "Amount")).toHaveValue("500");
});

test("refunds in the audit log", async ({ server, openApp }) => {
  const { job } = await createPartlyRefundedJob(server);
  await server.setPaymentProcessorMode("declines_refunds");
  await expect(refundPart(server, job, 5_000)).rejects.toThrow();

  const page = await openApp(await createDispatcher(server), "/audit-log");
  await expect(findText(page, /^Refund of \$50\.00 failed/)).toBeVisible();
  await captureScreen(page, "refunds/audit-log");
});

test("the operator's partly refunded job", async ({ server, openApp }) => {
  const { job, operator } = await createPartlyRefundedJob(server);

  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, "Partly refunded")).toBeVisible();
  await captureScreen(page, "refunds/operator-job");

  await tapButton(page, /Job Summary/);
  await findText(page, /Refunded \$100\.00 on/).scrollIntoViewIfNeeded();
  await captureScreen(page, "refunds/operator-summary");
});

test("the mechanic's partly refunded job", async ({ server, openApp }) => {
  const { job, mechanic } = await createPartlyRefundedJob(server);

  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await findButton(page, "View earnings").scrollIntoViewIfNeeded();
  await captureScreen(page, "refunds/mechanic-job");
});

test("refunds before and after a payout", async ({ server, openApp }) => {
  await server.advanceTime(-7 * DAY_MS);
  const mechanic = await createApprovedMechanic(server);
  await connectPayoutAccount(mechanic);
  const { job } = await createPaidBudgetJob(server, {
    mechanic,
    tailNumber: "N27TB",
  });
  await server.advanceTime(7 * DAY_MS);
  await server.runPeriodicTask("send_due_payouts");
  await refundPart(server, job, 20_000);
  await createPartlyRefundedJob(server, { mechanic });

  const page = await openApp(mechanic, "/earnings");
  await findText(page, "Sent").scrollIntoViewIfNeeded();
  await captureScreen(page, "refunds/earnings");

  await tapButton(page, /Rampside covers your share/);
  await findText(page, /^The payout had already left/).scrollIntoViewIfNeeded();
  await captureScreen(page, "refunds/mechanic-summary");
});
