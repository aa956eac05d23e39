import { createDispatcher } from "../factories/accounts";
import {
  advanceJob,
  createHiredJob,
  createMatchedBudgetJob,
  WORK_SUMMARY,
} from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { addBillLine } from "../support/change-request-actions";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";

const ACCESS_DETAILS = {
  accessNote: "Hangar 3. Ask at the FBO desk for an escort.",
  contactPhone: "3035550142",
};
const CHANGE_REASON =
  "The drive coupling is sheared too. The unit has to come off to replace it.";

test("from matched to done", async ({ server, openApp }) => {
  const { job, mechanic } = await createHiredJob(server, ACCESS_DETAILS);
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(findText(page, "Head to KDEN")).toBeVisible();
  await captureScreen(page, "active-job/matched");

  await tapButton(page, "More actions");
  await captureScreen(page, "active-job/menu");
  await tapButton(page, /^Cancel job/);
  await captureScreen(page, "active-job/cancel");
  await tapButton(page, "Keep job");

  await tapButton(page, "On the way");
  await expect(findButton(page, "Working")).toBeEnabled();
  await expect(findText(page, "Waiting to send")).toBeHidden();
  await captureScreen(page, "active-job/on-the-way");

  await tapButton(page, "Working");
  await tapButton(page, "Done");
  await expect(findText(page, "Summary required")).toBeVisible();
  await captureScreen(page, "active-job/summary-required");

  await fillField(page, "Work Summary", WORK_SUMMARY);
  await page.getByRole("radio", { name: "Repaired" }).click();
  await captureScreen(page, "active-job/working");

  await tapButton(page, "Done");
  await expect(findButton(page, "Not yet")).toBeVisible();
  await captureScreen(page, "active-job/confirm-done");

  await tapButton(page, "Finish as Repaired");
  await expect(findButton(page, "Job Summary")).toBeEnabled();
  await captureScreen(page, "active-job/done");

  await tapButton(page, "Logbook draft");
  await captureScreen(page, "active-job/logbook-draft");
});

test("paid", async ({ server, openApp }) => {
  const { job, mechanic } = await advanceJob(
    await createHiredJob(server, ACCESS_DETAILS),
    "paid",
  );
  await server.waitForIdleQueue();
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(findText(page, "You earned $582.50")).toBeVisible();
  await captureScreen(page, "active-job/paid");

  await findButton(page, "View earnings").scrollIntoViewIfNeeded();
  await captureScreen(page, "active-job/paid-breakdown");
});

test("queued, then refused", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(
    server,
    ACCESS_DETAILS,
  );
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await tapButton(page, /^New Change Request/);
  await disconnectNetwork(page);
  await fillField(page, "Another call-out", "150");
  await fillField(page, "Reason", CHANGE_REASON);
  await captureScreen(page, "new-change-request/budget-offline");

  await tapButton(page, "Send for approval");
  await tapButton(page, "On the way");
  await expect(findButton(page, "Working")).toBeEnabled();
  await captureScreen(page, "active-job/queued");

  await operator.api.post(`/jobs/${job.id}/cancel`, {
    reason: "Our own mechanic got it started.",
  });
  await server.waitForIdleQueue();
  await reconnectNetwork(page);
  await expect(findText(page, "Not sent: On the way")).toBeVisible();
  await expect(findText(page, "The operator cancelled this job")).toBeVisible();
  await captureScreen(page, "active-job/refused");
});

test("a report, then closed by dispatch before Done", async ({
  server,
  openApp,
}) => {
  const dispatcher = await createDispatcher(server);
  const { job, mechanic } = await advanceJob(
    await createHiredJob(server),
    "working",
  );
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await fillField(page, "Work Summary", WORK_SUMMARY);

  await tapButton(page, "More actions");
  await tapButton(page, /^Report a problem/);
  await fillField(
    page,
    "What went wrong",
    "The operator towed the aircraft away.",
  );
  await captureScreen(page, "active-job/report");

  await tapButton(page, "Send to dispatch");
  await findText(page, /^Dispatch is looking into it/).scrollIntoViewIfNeeded();
  await captureScreen(page, "active-job/reported");

  await dispatcher.api.post(`/dispatch/jobs/${job.id}/close`, {
    reason: "The aircraft has left the airport.",
  });
  await expect(findText(page, "Your unsent work summary")).toBeVisible();
  await captureScreen(page, "active-job/closed");

  await dispatcher.api.post(`/dispatch/mechanics/${mechanic.id}/suspend`, {
    reason: "Certificate under review.",
  });
  await page.reload();
  await expect(findText(page, "Account suspended")).toBeVisible();
  await captureScreen(page, "active-job/suspended");
});

test("new change request", async ({ server, openApp }) => {
  const { job, mechanic } = await createHiredJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}/change-requests/new`);
  await tapButton(page, "Send for approval");
  await expect(findText(page, "Enter an amount or add a line")).toBeVisible();
  await captureScreen(page, "new-change-request/invalid");

  await fillField(page, "Hours", "2");
  await addBillLine(page, "Drive coupling", "85");
  await fillField(page, "Reason", CHANGE_REASON);
  await expect(findText(page, "$935.00")).toBeVisible();
  await captureScreen(page, "new-change-request/preview");

  await tapButton(page, /^Edit Drive coupling/);
  await expect(findText(page, "Save line")).toBeVisible();
  await captureScreen(page, "new-change-request/line");
  await tapButton(page, "Save line");

  await tapButton(page, "Send for approval");
  await findText(
    page,
    "Waiting for the operator to decide",
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, "active-job/change-pending");
});
