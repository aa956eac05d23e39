import { createDispatcher } from "../factories/accounts";
import {
  createHiredJobInStatus,
  createRepeatCustomer,
} from "../factories/hiring";
import { createHiredJob, payJob, requestChange } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findSheet,
  findText,
  suspendRequests,
  tapButton,
} from "../support/page-actions";
import {
  DECLINED_CARD_NUMBER,
  enterCard,
  payByCard,
  submitCard,
} from "../support/payment-actions";

test("not yet done, and blocked by a change request", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "working",
  );
  const page = await openApp(operator, `/jobs/${job.id}/payment`);
  await expect(findText(page, "Nothing is due yet")).toBeVisible();
  await captureScreen(page, "payment/not-done");

  await requestChange(mechanic, job);
  await server.waitForIdleQueue();
  await page.reload();
  await expect(findButton(page, "Review")).toBeVisible();
  await captureScreen(page, "payment/change-pending");
});

test("from the breakdown through confirming to paid", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createHiredJobInStatus(
    server,
    "done",
    await createRepeatCustomer(server),
  );
  const page = await openApp(operator, `/jobs/${job.id}/payment`);
  await expect(findButton(page, "Pay by card")).toBeEnabled();
  await captureScreen(page, "payment/breakdown");

  await enterCard(page);
  await captureScreen(page, "payment/card");

  await server.setPaymentProcessorMode("loses_charge_response");
  await submitCard(page);
  await expect(findSheet(page)).toBeHidden();
  await captureScreen(page, "payment/confirming");

  await server.advanceTime(60_000);
  await server.runPeriodicTask("reconcile_payments");
  await expect(findText(page, "Payment complete")).toBeVisible();
  await captureScreen(page, "payment/paid");
});

test("each way that a payment fails", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "done",
  );
  const { job: otherJob } = await createHiredJobInStatus(server, "done", {
    operator,
    mechanic,
  });
  const page = await openApp(operator, `/jobs/${job.id}/payment`);
  await tapButton(page, "Pay by card");
  await submitCard(page);
  await expect(findText(page, "Enter the card number")).toBeVisible();
  await captureScreen(page, "payment/invalid");

  await tapButton(findSheet(page), "Close");
  await payByCard(page, DECLINED_CARD_NUMBER);
  await expect(findText(page, /Your card was declined/)).toBeVisible();
  await captureScreen(page, "payment/declined");

  await payJob(operator, otherJob);
  await submitCard(page);
  await expect(findButton(page, "Pay $627.50")).toBeVisible();
  await captureScreen(page, "payment/total-changed");

  await server.setPaymentProcessorMode("not_connected");
  await submitCard(page);
  await expect(findText(page, "Card payments are not available")).toBeVisible();
  await captureScreen(page, "payment/unavailable");

  await disconnectNetwork(page);
  await submitCard(page);
  await expect(findText(page, /Cannot reach Rampside/)).toBeVisible();
  await captureScreen(page, "payment/offline");
});

test("submitting", async ({ server, openApp }) => {
  const { job, operator } = await createHiredJobInStatus(server, "done");
  const page = await openApp(operator, `/jobs/${job.id}/payment`);
  await suspendRequests(page, "/jobs/*/payments");

  await payByCard(page);
  await expect(findButton(page, "Pay $650.00")).toBeDisabled();
  await captureScreen(page, "payment/submitting");
});

test("a cancelled job", async ({ server, openApp }) => {
  const { job, operator } = await createHiredJob(server);
  await operator.api.post(`/jobs/${job.id}/cancel`);

  const page = await openApp(operator, `/jobs/${job.id}/payment`);
  await expect(findText(page, "Nothing to pay")).toBeVisible();
  await captureScreen(page, "payment/cancelled");
});

test("a refunded job", async ({ server, openApp }) => {
  const { job, operator } = await createHiredJobInStatus(server, "paid");
  const dispatcher = await createDispatcher(server);
  await dispatcher.api.post(`/dispatch/jobs/${job.id}/refund`, {
    reason: "Fault came back",
  });
  await server.waitForIdleQueue();

  const page = await openApp(operator, `/jobs/${job.id}/payment`);
  await expect(findText(page, "Payment refunded")).toBeVisible();
  await captureScreen(page, "payment/refunded");

  await page.goto(`/jobs/${job.id}`);
  await expect(findText(page, "Refunded")).toBeVisible();
  await captureScreen(page, "job-detail/refunded");
});
