import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { NO_SHOW_REPORT, reportIncident } from "../factories/dispatch";
import {
  advanceJob,
  createHiredJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import { decideOnMechanic } from "../factories/mechanic-history";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";
import { postJob, skipToHiringStep } from "../support/post-job-actions";

async function createEnRouteJob(server) {
  return advanceJob(await createMatchedBudgetJob(server), "en_route");
}

test("an operator's report reaches dispatch", async ({ server, openApp }) => {
  const { job, operator } = await createEnRouteJob(server);
  const dispatcher = await createDispatcher(server);
  const page = await openApp(operator, `/jobs/${job.id}`);

  await tapButton(page, "More actions");
  await tapButton(page, /Report a problem/);
  await fillField(page, "What went wrong", NO_SHOW_REPORT);
  await tapButton(page, "Send to dispatch");

  await expect
    .poll(async () => (await dispatcher.api.get("/notifications")).items)
    .toContainEqual(
      expect.objectContaining({ type: "incident_report", jobId: job.id }),
    );
});

test("a dispatcher closes a reported job from the Board", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createEnRouteJob(server);
  await reportIncident(operator, job);
  const page = await openApp(await createDispatcher(server), "/board");

  await tapButton(page, "Open job");
  await tapButton(page, "Close job");
  await fillField(page, "Reason", "The mechanic cannot be reached.");
  await tapButton(findSheet(page), "Close job");

  await expect
    .poll(() => operator.api.get(`/jobs/${job.id}`))
    .toMatchObject({ status: "cancelled", cancelledBy: "dispatcher" });
});

test("an open job that dispatch closes can be reposted", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createEnRouteJob(server);
  const dispatcher = await createDispatcher(server);
  const page = await openApp(operator, `/jobs/${job.id}`);
  await page.getByRole("progressbar", { name: "On the way" }).waitFor();

  await dispatcher.api.post(`/dispatch/jobs/${job.id}/close`, {
    reason: "The mechanic cannot be reached.",
  });
  await tapButton(page, "Repost");
  await skipToHiringStep(page);

  expect(await postJob(page, operator)).toMatchObject({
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

  const dispatcherPage = await openApp(
    await createDispatcher(server),
    `/applications/${mechanic.id}`,
  );
  await tapButton(dispatcherPage, "Suspend");
  await fillField(dispatcherPage, "Reason", "The certificate was revoked.");
  await tapButton(dispatcherPage, "Suspend mechanic");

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

  await decideOnMechanic(server, mechanic, "suspend", "Certificate revoked.");

  await expect(findText(mechanicPage, job.problem)).toBeHidden();
});
