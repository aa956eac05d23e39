import {
  createHiredJobInStatus,
  createRepeatCustomer,
} from "../factories/hiring";
import { createMatchedBudgetJob, requestChange } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { approveChange } from "../support/change-request-actions";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";

test("the operator's review, and both parties' history", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "working",
    await createRepeatCustomer(server),
  );
  const path = `/jobs/${job.id}/change-requests`;
  const firstRequest = await requestChange(mechanic, job, {
    addHours: 0,
    reason: "The right side's brushes are half worn.",
  });
  await operator.api.post(`/change-requests/${firstRequest.id}/decline`);
  await requestChange(mechanic, job);
  await server.waitForIdleQueue();

  const page = await openApp(operator, path);
  await expect(findText(page, "Up $275.00 from $627.50")).toBeVisible();
  await captureScreen(page, "change-review/review");

  await tapButton(page, "Approve");
  await expect(findText(page, "Approve $275.00 more?")).toBeVisible();
  await captureScreen(page, "change-review/confirm");

  await tapButton(page, "Approve $275.00");
  await tapButton(page, /^Change Requests 2 requests so far/);
  await expect(findText(page, "Approved")).toBeVisible();
  await captureScreen(page, "change-review/operator-history");

  await server.waitForIdleQueue();
  const mechanicPage = await openApp(mechanic, path);
  await expect(findText(mechanicPage, "Approved")).toBeVisible();
  await captureScreen(mechanicPage, "change-review/mechanic-history");
});

test("a budget job: empty, in review and offline", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const path = `/jobs/${job.id}/change-requests`;
  const mechanicPage = await openApp(mechanic, path);
  await expect(findText(mechanicPage, "No change requests")).toBeVisible();
  await captureScreen(mechanicPage, "change-review/empty");

  await requestChange(mechanic, job);
  await server.waitForIdleQueue();
  const page = await openApp(operator, path);
  await expect(findButton(page, "Approve")).toBeVisible();
  await captureScreen(page, "change-review/budget");

  await disconnectNetwork(page);
  await approveChange(page);
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "change-review/offline");
});
