import { HOUR_MS } from "../../src/utils/time";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { advanceJob, createMatchedBudgetJob } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { findButton, findText, tapButton } from "../support/page-actions";

test("the mechanic cancels while the job is open", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  await createApprovedMechanic(server, { displayName: "Sam Becker" });
  const page = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(page, "Dana Ortiz accepted the job")).toBeVisible();
  await captureScreen(page, "replacement/due");

  await mechanic.api.post(`/jobs/${job.id}/cancel`, {
    reason: "No tube in that size.",
  });
  await expect(findText(page, /^1 alerted/)).toBeVisible();
  await captureScreen(page, "replacement/finding-another");

  await findButton(page, /^Earlier mechanic/).scrollIntoViewIfNeeded();
  await captureScreen(page, "replacement/activity");

  await tapButton(page, /^Earlier mechanic/);
  await expect(findText(page, "The mechanic cancelled this job")).toBeVisible();
  await captureScreen(page, "replacement/earlier-job");
});

test("the mechanic is suspended while working", async ({ server, openApp }) => {
  const matchedJob = await createMatchedBudgetJob(server);
  const { job, operator, mechanic } = await advanceJob(matchedJob, "working");
  const dispatcher = await createDispatcher(server);
  await dispatcher.api.post(`/dispatch/mechanics/${mechanic.id}/suspend`, {
    reason: "Certificate revoked.",
  });

  const page = await openApp(operator, "/");
  await expect(findText(page, "Dana Ortiz cannot continue")).toBeVisible();
  await captureScreen(page, "replacement/home-unavailable");

  await findText(page, "Dana Ortiz cannot continue").click();
  await expect(findButton(page, "Find another mechanic")).toBeVisible();
  await captureScreen(page, "replacement/unavailable");

  await tapButton(page, "Find another mechanic");
  await captureScreen(page, "replacement/confirm");

  await tapButton(page, "Alert other mechanics");
  await expect(
    findText(page, /Dana Ortiz became unavailable\. Dispatch/),
  ).toBeVisible();
  await captureScreen(page, "replacement/after-suspension");

  await tapButton(page, "Back");
  await expect(findText(page, "Dana Ortiz cannot continue")).toBeHidden();
  await captureScreen(page, "replacement/home");

  const dispatcherPage = await openApp(dispatcher, `/jobs/${job.id}`);
  await expect(findText(dispatcherPage, "Replacement job")).toBeVisible();
  await captureScreen(dispatcherPage, "replacement/dispatcher");
});

test("the mechanic changes the arrival, then runs late", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(findText(page, /^Arrive by/)).toBeVisible();
  await captureScreen(page, "arrival/promised");

  await tapButton(page, "Change arrival time");
  await findText(page, "2 h").click();
  await captureScreen(page, "arrival/change");

  await tapButton(page, "Save time");
  await expect(findText(page, /^You changed the arrival/)).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 3 * HOUR_MS);
  await page.reload();
  await expect(findText(page, "Running late?")).toBeVisible();
  await captureScreen(page, "arrival/late");
});
