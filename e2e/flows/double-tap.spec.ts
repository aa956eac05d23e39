import { createApprovedMechanic } from "../factories/accounts";
import { createHiredJobInStatus } from "../factories/hiring";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  requestChange,
} from "../factories/jobs";
import { doubleTap } from "../support/double-tap";
import { API_ORIGIN, expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findSheet,
  tapButton,
} from "../support/page-actions";

async function openJobAlert(server, openApp) {
  const mechanic = await createApprovedMechanic(server);
  const { job } = await createPostedBudgetJob(server);
  return openApp(mechanic, `/jobs/${job.id}`);
}

test("Review change request does not also approve", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createHiredJobInStatus(
    server,
    "working",
  );
  await requestChange(mechanic, job);
  await server.waitForIdleQueue();
  const page = await openApp(operator, `/jobs/${job.id}`);

  await doubleTap(
    findButton(page, "Review change request"),
    findButton(page, "Approve"),
  );

  await expect(findSheet(page)).toBeHidden();
  await expect(findButton(page, "Approve")).toBeEnabled();
});

test("Accept does not also set On the way", async ({ server, openApp }) => {
  const page = await openJobAlert(server, openApp);

  await doubleTap(
    findButton(page, "Accept at $800"),
    findButton(page, "On the way"),
  );

  await expect(findButton(page, "On the way")).toBeEnabled();
});

test("an Accept that outlasts the guard does not also set On the way", async ({
  server,
  openApp,
}) => {
  const page = await openJobAlert(server, openApp);
  await page.route(`${API_ORIGIN}/jobs/*/accept`, async (route) => {
    await expect(page.getByTestId("guarded-area")).toHaveCount(0);
    await route.continue();
  });

  await doubleTap(
    findButton(page, "Accept at $800"),
    findButton(page, "On the way"),
  );

  await expect(findButton(page, "On the way")).toBeEnabled();
});

test("On the way does not also set Working", async ({ server, openApp }) => {
  const { job, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);

  await doubleTap(findButton(page, "On the way"), findButton(page, "Working"));

  await expect(findButton(page, "Working")).toBeEnabled();
});

test("Send for approval does not also mark the job Done", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await createHiredJobInStatus(server, "working");
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await fillField(page, "Work Summary", "Removed the cowling and");
  await page.getByRole("radio", { name: "Repaired" }).click();
  await tapButton(page, /^New Change Request/);
  await fillField(page, "Hours", "2");
  await fillField(page, "Reason", "The drive coupling is sheared too");

  await doubleTap(
    findButton(page, "Send for approval"),
    findButton(page, "Done"),
  );

  await expect(findSheet(page)).toBeHidden();
  await expect(findButton(page, "Done")).toBeEnabled();
});

test("Next on a repost's second step does not also post", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createPostedBudgetJob(server);
  await operator.api.post(`/jobs/${job.id}/cancel`, { reason: "Wrong budget" });
  const page = await openApp(operator);
  await tapButton(page, "Repost N412KA");
  await tapButton(page, "Next");
  await page.getByRole("progressbar", { name: "Step 2 of 3" }).waitFor();
  const postButton = findButton(page, /^Post (Job|and alert)/);

  await doubleTap(findButton(page, "Next"), postButton);

  await expect(
    page.getByRole("progressbar", { name: "Step 3 of 3" }),
  ).toBeVisible();
  await expect(postButton).toBeEnabled();
});

test("a button that opens a sheet does not also close it", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);

  await doubleTap(findButton(page, "More actions"), findSheet(page));

  await expect(findSheet(page)).toBeVisible();
});
