import { createOperator } from "../factories/accounts";
import {
  advanceJob,
  createHiredJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  requestChange,
} from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  failRequests,
  findButton,
  findText,
  suspendRequests,
  tapButton,
} from "../support/page-actions";
import { DECLINED_CARD_NUMBER, payByCard } from "../support/payment-actions";
import { openConnectedApp } from "../support/realtime";

test("inbox, and a failed Mark all read", async ({ server, openApp }) => {
  const hired = await createHiredJob(server);
  await hired.operator.api.post("/notifications/read");
  await advanceJob(hired, "working");
  await requestChange(hired.mechanic, hired.job);

  const page = await openApp(hired.operator, "/notifications");
  await expect(findButton(page, "Mark all read")).toBeVisible();
  await captureScreen(page, "notifications/inbox");

  await disconnectNetwork(page);
  await tapButton(page, "Mark all read");
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "notifications/offline");
});

test("empty, asking for the permission", async ({ server, openApp }) => {
  const page = await openApp(await createOperator(server), "/notifications", {
    device: { undeterminedPermissions: ["notifications"] },
  });
  await expect(findText(page, "No notifications yet")).toBeVisible();
  await captureScreen(page, "notifications/empty");
});

test("loading, then error", async ({ server, openApp }) => {
  const page = await openApp(await createOperator(server), "/notifications", {
    beforeLoad: (newPage) => suspendRequests(newPage, "/notifications*"),
  });
  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await captureScreen(page, "notifications/loading");

  await failRequests(page, "/notifications*");
  await page.reload();
  await expect(findText(page, "Could not load")).toBeVisible();
  await captureScreen(page, "notifications/error");
});

test("permission denied", async ({ server, openApp }) => {
  const { operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, "/", {
    device: { deniedPermissions: ["notifications"] },
  });
  await expect(findText(page, "Notifications are off")).toBeVisible();
  await expect(findButton(page, /N412KA/)).toBeVisible();
  await captureScreen(page, "notifications/denied");
});

test("banners for an update and a job alert", async ({ server, openApp }) => {
  const matched = await createMatchedBudgetJob(server);

  const operatorPage = await openConnectedApp(openApp, matched.operator);
  await advanceJob(matched, "en_route");
  await expect(operatorPage.getByRole("alert")).toBeVisible();
  await captureScreen(operatorPage, "notifications/update-banner");

  const mechanicPage = await openConnectedApp(openApp, matched.mechanic);
  await createPostedBudgetJob(server);
  await expect(mechanicPage.getByRole("alert")).toBeVisible();
  await captureScreen(mechanicPage, "notifications/job-alert-banner");
});

test("a declined change on the job", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await advanceJob(
    await createHiredJob(server),
    "working",
  );
  const change = await requestChange(mechanic, job);
  const page = await openConnectedApp(openApp, mechanic, `/jobs/${job.id}`);

  await operator.api.post(`/change-requests/${change.id}/decline`);

  await expect(page.getByText("Change declined")).toBeVisible();
  await captureScreen(page, "notifications/job-notice");
});

test("a payment that fails while it is being confirmed", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await advanceJob(
    await createHiredJob(server),
    "done",
  );
  const page = await openConnectedApp(
    openApp,
    operator,
    `/jobs/${job.id}/payment`,
  );
  await server.setPaymentProcessorMode("loses_charge_response");
  await payByCard(page, DECLINED_CARD_NUMBER);
  await expect(findText(page, "Confirming payment")).toBeVisible();

  await server.advanceTime(60_000);
  await server.runPeriodicTask("reconcile_payments");

  await expect(page.getByText("Payment failed")).toBeVisible();
  await captureScreen(page, "notifications/payment-failed");
});
