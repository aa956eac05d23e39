import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { reportIncident } from "../factories/dispatch";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  WORK_SUMMARY,
} from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

test("the open Board picks up a job that nobody was alerted to", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createDispatcher(server), "/board", {
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  await expect(findText(page, "All clear")).toBeVisible();

  await createPostedBudgetJob(server);
  await page.clock.fastForward(15_000);

  await expect(findButton(page, /N412KA.*Nobody alerted/)).toBeVisible();
});

test("a count filters the Board", async ({ server, openApp }) => {
  await createMatchedBudgetJob(server, { tailNumber: "N27TB" });
  await createPostedBudgetJob(server, { tailNumber: "N731PC" });
  const page = await openApp(await createDispatcher(server), "/board");

  await page.getByRole("checkbox", { name: "In progress: 1" }).click();

  await expect(findButton(page, /KDEN/)).toHaveText([/N27TB/]);
});

test("the Board finds a tail number typed in lower case with a space", async ({
  server,
  openApp,
}) => {
  await createMatchedBudgetJob(server, { tailNumber: "N27TB" });
  await createPostedBudgetJob(server, { tailNumber: "N731PC" });
  const page = await openApp(await createDispatcher(server), "/board");

  await fillField(page, "Search by tail number", "n 731");

  await expect(findButton(page, /KDEN/)).toHaveText([/N731PC/]);
});

test("the Board explains a search that cannot be a tail number", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createDispatcher(server), "/board");

  await fillField(page, "Search by tail number", "N73*");

  await expect(
    findText(page, "Use only letters, digits and hyphens"),
  ).toBeVisible();
});

test("Alert again sends a mechanic in range a second alert", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server);
  const { job } = await createPostedBudgetJob(server);
  const page = await openApp(await createDispatcher(server), `/jobs/${job.id}`);

  await tapButton(page, "Alert again");

  await expect(findText(page, /^Sent again/)).toBeVisible();
  await server.waitForIdleQueue();
  const { items } = await mechanic.api.get("/notifications");
  expect(items.filter(({ type }) => type === "job_alert")).toHaveLength(2);
});

test("a dispatcher marks a working job done", async ({ server, openApp }) => {
  const { job, operator } = await advanceJob(
    await createMatchedBudgetJob(server),
    "working",
  );
  const page = await openApp(await createDispatcher(server), `/jobs/${job.id}`);

  await tapButton(page, "Mark done");
  await fillField(page, "Work summary", WORK_SUMMARY);
  await page.getByRole("radio", { name: "Repaired" }).click();
  await fillField(page, "Reason", "The mechanic's phone broke.");
  await tapButton(findSheet(page), "Mark done");

  await expect
    .poll(() => operator.api.get(`/jobs/${job.id}`))
    .toMatchObject({
      status: "done",
      workSummary: WORK_SUMMARY,
      repairOutcome: "repaired",
    });
});

test("the reporter's open job shows the note that resolves their report", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createMatchedBudgetJob(server);
  await reportIncident(operator, job);
  const operatorPage = await openApp(operator, `/jobs/${job.id}`);
  await expect(findText(operatorPage, "Your report")).toBeVisible();
  const dispatcherPage = await openApp(
    await createDispatcher(server),
    `/jobs/${job.id}`,
  );

  await tapButton(dispatcherPage, "Resolve");
  await fillField(dispatcherPage, "Note", "Dana is ten minutes out.");
  await tapButton(dispatcherPage, "Send and resolve");

  await expect(
    findText(operatorPage, "Note from dispatch").locator("../.."),
  ).toContainText("Dana is ten minutes out.");
});
