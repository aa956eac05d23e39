import {
  createHiredJobInStatus,
  createRepeatCustomer,
} from "../factories/hiring";
import { WORK_SUMMARY } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { addBillLine, approveChange } from "../support/change-request-actions";
import { expect, test } from "../support/fixtures";
import { markJobDone } from "../support/mechanic-actions";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";
import { chooseLibraryPhotos } from "../support/post-job-actions";

test("an itemized change, a pause and a second visit", async ({
  server,
  openApp,
}) => {
  test.slow();
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "working",
    await createRepeatCustomer(server),
  );
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await tapButton(page, /^New Change Request/);
  await fillField(page, "Hours", "2");
  await fillField(page, "Another call-out", "150");
  await addBillLine(
    page,
    "Starter-generator, overhauled",
    "4,200",
    "23048-016",
  );
  await addBillLine(page, "Overnight freight", "185");
  await fillField(page, "Reason", "The armature is open. It needs a new unit.");
  await tapButton(page, "Add photo");
  await chooseLibraryPhotos(page, ["engine", "tire"]);
  await expect(findText(page, "$5,345.00")).toBeVisible();
  await captureScreen(page, "second-visit/change-request");

  await tapButton(page, "Send for approval");
  await expect(
    findText(page, "Waiting for the operator to decide"),
  ).toBeVisible();
  const operatorPage = await openApp(
    operator,
    `/jobs/${job.id}/change-requests`,
  );
  await expect(
    findText(operatorPage, "Up $4,717.50 from $627.50"),
  ).toBeVisible();
  await captureScreen(operatorPage, "second-visit/review");
  await approveChange(operatorPage);

  await disconnectNetwork(page);
  await tapButton(page, "Pause for parts");
  await page.getByRole("radio", { name: "11 AM" }).click();
  await fillField(page, "Tracking number (optional)", "7712 0000 0000");
  await captureScreen(page, "second-visit/pause");
  await tapButton(page, "Pause work");
  await expect(findButton(page, "Resume work")).toBeVisible();
  await captureScreen(page, "second-visit/paused-offline");

  await reconnectNetwork(page);
  await expect(findText(operatorPage, /^Tomorrow, 11 AM/)).toBeVisible();
  await captureScreen(operatorPage, "second-visit/waiting-for-parts");

  await tapButton(page, "Resume work");
  await fillField(page, "Work Summary", WORK_SUMMARY);
  await markJobDone(page);
  await tapButton(page, "Add logbook photo");
  await chooseLibraryPhotos(page, ["id-card"]);
  await expect(findText(operatorPage, "Logbook entry")).toBeVisible();
  await captureScreen(operatorPage, "second-visit/repaired");

  await tapButton(operatorPage, /^Pay Due/);
  await expect(findText(operatorPage, "2 trips")).toBeVisible();
  await captureScreen(operatorPage, "second-visit/payment");
});

test("a reduction, and an aircraft that could not be reached", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "working",
  );
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await tapButton(page, /^New Change Request/);
  await page.getByRole("radio", { name: "Reduce the bill" }).click();
  await fillField(page, "Hours off", "1");
  await fillField(page, "Reason", "It took less time than I quoted.");
  await expect(findText(page, "$550.00")).toBeVisible();
  await captureScreen(page, "second-visit/reduction");
  await tapButton(page, "Send for approval");

  await fillField(page, "Work Summary", "The hangar was locked.");
  await page.getByRole("radio", { name: /^Could not reach/ }).click();
  await tapButton(page, "Done");
  await expect(findText(page, "Bill the call-out only?")).toBeVisible();
  await captureScreen(page, "second-visit/could-not-reach");

  await tapButton(page, "Finish and propose it");
  await tapButton(page, /^Change Requests/);
  await expect(findText(page, "Withdrawn")).toBeVisible();
  await captureScreen(page, "second-visit/withdraw");

  const { pendingChangeRequestId } = await operator.api.get(`/jobs/${job.id}`);
  await operator.api.post(`/change-requests/${pendingChangeRequestId}/approve`);
  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(operatorPage, /^Not repaired/)).toBeVisible();
  await captureScreen(operatorPage, "second-visit/not-repaired");
});
