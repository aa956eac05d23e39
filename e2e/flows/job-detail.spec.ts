import { DAY_MS } from "../../src/utils/time";
import { createApprovedMechanic } from "../factories/accounts";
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
  findText,
  getDeviceState,
  tapButton,
} from "../support/page-actions";

async function openCancelSheet(page) {
  await tapButton(page, "More actions");
  await tapButton(page, /^Cancel job/);
  await findText(page, "Cancel this job?").waitFor();
}

async function raiseBudget(page, amount) {
  await tapButton(page, "Raise budget");
  await fillField(page, "New budget", amount);
  await tapButton(page, "Raise and alert again");
}

test("the viewed count rises when a mechanic opens the alert", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server);
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);
  await findText(page, "1 alerted · 0 viewed").waitFor();

  await openApp(mechanic, `/jobs/${job.id}`);

  await expect(findText(page, "1 alerted · 1 viewed")).toBeVisible();
});

test("the timeline follows the mechanic's status", async ({
  server,
  openApp,
}) => {
  const scenario = await createHiredJob(server);
  const page = await openApp(scenario.operator, `/jobs/${scenario.job.id}`);
  await page.getByRole("progressbar", { name: "Matched" }).waitFor();

  await advanceJob(scenario, "working");

  await expect(
    page.getByRole("progressbar", { name: "Working" }),
  ).toBeVisible();
});

test("raising the budget shows the new amount", async ({ server, openApp }) => {
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);

  await raiseBudget(page, "$1 500");

  await expect(findText(page, "$1,500")).toBeVisible();
});

test("a budget that is not higher is refused under its field", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);

  await raiseBudget(page, "800");

  await expect(
    findText(page, "Enter more than the current $800"),
  ).toBeVisible();
});

test("the operator cancels a posted job", async ({ server, openApp }) => {
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);

  await openCancelSheet(page);
  await tapButton(page, "Cancel job");

  await expect(findText(page, "You cancelled this job")).toBeVisible();
});

test("the mechanic receives the reason for a cancellation", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);

  await openCancelSheet(page);
  await fillField(page, "Reason (optional)", "The FBO fixed it");
  await tapButton(page, "Cancel job");

  await expect
    .poll(() => mechanic.api.get(`/jobs/${job.id}`))
    .toMatchObject({ status: "cancelled", cancelReason: "The FBO fixed it" });
});

test("cancelling is refused once the mechanic is on the way", async ({
  server,
  openApp,
}) => {
  const scenario = await createMatchedBudgetJob(server);
  const page = await openApp(scenario.operator, `/jobs/${scenario.job.id}`);
  await openCancelSheet(page);
  await advanceJob(scenario, "en_route");

  await tapButton(page, "Cancel job");

  await expect(findText(page, "The job was not cancelled")).toBeVisible();
});

test("a job that expires while it is open offers Repost", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);
  await findButton(page, "Raise budget").waitFor();

  await server.advanceTime(DAY_MS);
  await server.runPeriodicTask("expire_jobs");

  await expect(findText(page, "This job expired")).toBeVisible();
  await expect(findButton(page, "Repost")).toBeVisible();
});

test("a job that needs parts offers a follow-up for the same aircraft", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await advanceJob(
    await createHiredJob(server),
    "done",
    { repairOutcome: "needs_parts" },
  );
  const page = await openApp(operator, `/jobs/${job.id}`);

  await tapButton(page, "Post follow-up job");

  await expect(page.getByRole("radio", { name: "N412KA" })).toBeChecked();
  await expect(findText(page, "KDEN · Denver Intl")).toBeVisible();
});

test("Call dials the hired mechanic", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await createHiredJob(server);
  await mechanic.api.patch("/me", { phone: "(303) 555-0142" });
  const page = await openApp(operator, `/jobs/${job.id}`);

  await tapButton(page, "Call");

  expect((await getDeviceState(page)).openedUrls).toEqual(["tel:3035550142"]);
});
