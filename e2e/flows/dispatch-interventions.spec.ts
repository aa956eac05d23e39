import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { NO_SHOW_REPORT } from "../factories/dispatch";
import {
  advanceJob,
  createHiredJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";
import { postJob, skipToHiringStep } from "../support/post-job-actions";

async function suspendMechanic(server, openApp, mechanic) {
  const page = await openApp(
    await createDispatcher(server),
    `/applications/${mechanic.id}`,
  );
  await tapButton(page, "Suspend");
  await fillField(page, "Reason", "The certificate was revoked.");
  await tapButton(page, "Suspend mechanic");
}

test("a no-show is reported, closed and reposted", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await advanceJob(
    await createMatchedBudgetJob(server),
    "en_route",
  );
  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  const dispatcherPage = await openApp(
    await createDispatcher(server),
    "/board",
  );

  await tapButton(operatorPage, "More actions");
  await tapButton(operatorPage, /Report a problem/);
  await fillField(operatorPage, "What went wrong", NO_SHOW_REPORT);
  await tapButton(operatorPage, "Send to dispatch");

  await tapButton(dispatcherPage, "Open job");
  await tapButton(dispatcherPage, "Close job");
  await fillField(dispatcherPage, "Reason", "The mechanic cannot be reached.");
  await tapButton(findSheet(dispatcherPage), "Close job");

  await tapButton(operatorPage, "Repost");
  await skipToHiringStep(operatorPage);
  const repostedJob = await postJob(operatorPage, operator);

  expect(await operator.api.get(`/jobs/${job.id}`)).toMatchObject({
    status: "cancelled",
    cancelledBy: "dispatcher",
  });
  expect(repostedJob).toMatchObject({
    status: "posted",
    tailNumber: job.tailNumber,
    problem: job.problem,
  });
});

test("a refund removes the job's share from the mechanic's earnings", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await advanceJob(
    await createHiredJob(server),
    "paid",
  );
  await advanceJob(
    await createMatchedBudgetJob(server, { mechanic, tailNumber: "N27TB" }),
    "paid",
  );
  const mechanicPage = await openApp(mechanic, "/earnings");
  const heldBalance = findText(mechanicPage, "Held for you").locator("..");
  await expect(heldBalance).toContainText("$1,262.50");
  const dispatcherPage = await openApp(
    await createDispatcher(server),
    `/jobs/${job.id}`,
  );

  await tapButton(dispatcherPage, "Refund");
  await fillField(dispatcherPage, "Reason", "The fault came back.");
  await tapButton(dispatcherPage, "Refund $650.00");

  await expect(findText(dispatcherPage, "Refunded in full")).toBeVisible();
  await expect(heldBalance).toContainText("$680.00");
});

test("a suspended mechanic's open Home loses its jobs", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server);
  await createPostedBudgetJob(server);
  const mechanicPage = await openApp(mechanic);
  await expect(findButton(mechanicPage, /King Air B200/)).toBeVisible();

  await suspendMechanic(server, openApp, mechanic);

  await expect(
    findText(mechanicPage, /^You cannot see or take jobs/),
  ).toBeVisible();
  await expect(findButton(mechanicPage, /King Air B200/)).toBeHidden();
});

test("a suspended mechanic's open job leaves the screen", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "working",
  );
  const mechanicPage = await openApp(mechanic, `/jobs/${job.id}`);
  await expect(findText(mechanicPage, job.problem)).toBeVisible();

  await suspendMechanic(server, openApp, mechanic);

  await expect(findText(mechanicPage, job.problem)).toBeHidden();
});
