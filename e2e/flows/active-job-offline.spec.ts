import { HOUR_MS } from "../../src/utils/time";
import { createApprovedMechanic } from "../factories/accounts";
import {
  advanceJob,
  createMatchedBudgetJob,
  WORK_SUMMARY,
} from "../factories/jobs";
import { waitForEmptyOutbox, waitForSavedCache } from "../support/chat-actions";
import { addBillLine } from "../support/change-request-actions";
import { expect, test } from "../support/fixtures";
import { markJobDone } from "../support/mechanic-actions";
import {
  disconnectNetwork,
  fillField,
  findField,
  findSheet,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";

async function openJobAndDisconnect(openApp, { job, mechanic }) {
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await waitForSavedCache(page, job.tailNumber);
  await waitForSavedCache(page, "certNumber");
  await disconnectNetwork(page);
  return page;
}

async function tapThroughToDone(page) {
  await tapButton(page, "On the way");
  await tapButton(page, "Working");
  await fillField(page, "Work Summary", WORK_SUMMARY);
  await markJobDone(page);
  await expect(findText(page, /^Done [A-Z]/)).toBeVisible();
}

test("a job finished offline is sent after a restart, with the time of the tap", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openJobAndDisconnect(openApp, { job, mechanic });
  const startedAtMs = Date.now();
  await tapThroughToDone(page);
  const finishedAtMs = Date.now();

  await page.reload();
  await expect(
    findText(page, /^The operator does not have this yet/),
  ).toBeVisible();
  await server.advanceTime(2 * HOUR_MS);
  await reconnectNetwork(page);

  await expect(
    findText(page, "Waiting for the operator to pay."),
  ).toBeVisible();
  const doneJob = await operator.api.get(`/jobs/${job.id}`);
  expect(doneJob).toMatchObject({ status: "done", workSummary: WORK_SUMMARY });
  expect(Date.parse(doneJob.doneAt)).toBeGreaterThan(startedAtMs);
  expect(Date.parse(doneJob.doneAt)).toBeLessThan(finishedAtMs);
});

test("refused status changes are explained and keep the work summary", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openJobAndDisconnect(openApp, { job, mechanic });
  await tapThroughToDone(page);
  await operator.api.post(`/jobs/${job.id}/cancel`);

  await reconnectNetwork(page);

  await expect(
    findText(page, "Not sent: On the way, Working, Done"),
  ).toBeVisible();
  await expect(
    findText(page, "N412KA · KDEN · This job was cancelled"),
  ).toBeVisible();
  await expect(findText(page, WORK_SUMMARY)).toBeVisible();
});

test("deleting an unsent Done returns to its summary", async ({
  server,
  openApp,
}) => {
  const page = await openJobAndDisconnect(
    openApp,
    await createMatchedBudgetJob(server),
  );
  await tapThroughToDone(page);

  await tapButton(page, "Delete unsent “Done”");
  await tapButton(findSheet(page), "Delete");

  await expect(findField(page, "Work Summary")).toHaveValue(WORK_SUMMARY);
});

test("a change request made offline is sent after reconnecting", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openJobAndDisconnect(openApp, { job, mechanic });
  await tapButton(page, /^New Change Request/);
  await addBillLine(page, "Coupling", "85");
  await fillField(page, "Reason", "New coupling");
  await tapButton(page, "Send for approval");
  await expect(findText(page, /^\+\$85\.00 Coupling/)).toBeVisible();

  await reconnectNetwork(page);

  await waitForEmptyOutbox(page);
  const { items } = await operator.api.get(`/jobs/${job.id}/change-requests`);
  expect(items).toMatchObject([
    { addHours: 0, addPartsCents: 8_500, reason: "New coupling" },
  ]);
});

test("the work summary draft survives a restart", async ({
  server,
  openApp,
}) => {
  const page = await openJobAndDisconnect(
    openApp,
    await advanceJob(await createMatchedBudgetJob(server), "working"),
  );
  await fillField(page, "Work Summary", "Removed the starter and");
  await page.getByRole("radio", { name: "Diagnosis only" }).click();

  await page.reload();

  await expect(findField(page, "Work Summary")).toHaveValue(
    "Removed the starter and",
  );
  await expect(
    page.getByRole("radio", { name: "Diagnosis only" }),
  ).toBeChecked();
});

test("the logbook draft can be copied after an offline restart", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server, {
    legalName: "Dana María Ortiz",
    certNumber: "3812457",
  });
  const page = await openJobAndDisconnect(
    openApp,
    await createMatchedBudgetJob(server, { mechanic }),
  );
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.reload();
  await tapThroughToDone(page);

  await tapButton(page, "Logbook draft");
  await tapButton(page, "Copy draft");

  await expect(findText(page, "Copied")).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toContain(`Work performed: ${WORK_SUMMARY}`);
  expect(copiedText).toContain("Name: Dana María Ortiz");
  expect(copiedText).toContain("Certificate number: 3812457");
});

test("the access note of a job that was cancelled offline leaves the saved cache", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server, {
    accessNote: "Gate code 4417",
  });
  const page = await openJobAndDisconnect(openApp, { job, mechanic });
  await waitForSavedCache(page, "Gate code 4417");
  await tapButton(page, "Back");
  await operator.api.post(`/jobs/${job.id}/cancel`);

  await reconnectNetwork(page);

  await expect
    .poll(() =>
      page.evaluate(() => localStorage.getItem("rampside.queryCache")),
    )
    .not.toContain("Gate code 4417");
});
