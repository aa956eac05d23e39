import { createHiredJobInStatus } from "../factories/hiring";
import { createMatchedBudgetJob, requestChange } from "../factories/jobs";
import { approveChange } from "../support/change-request-actions";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findText,
  findValueRow,
  tapButton,
} from "../support/page-actions";

/** A working $650 job with a pending request for 2 more hours at $100. */
async function createJobWithPendingChange(server) {
  const scenario = await createHiredJobInStatus(server, "working");
  await requestChange(scenario.mechanic, scenario.job, { addPartsCents: 0 });
  await server.waitForIdleQueue();
  return scenario;
}

test("Pay is disabled with the reason while a change is pending", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createJobWithPendingChange(server);

  const page = await openApp(operator, `/jobs/${job.id}`);

  await expect(
    findButton(page, /^Pay Decide on the change first/),
  ).toBeDisabled();
});

test("declining a change keeps the total and enables Pay", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createJobWithPendingChange(server);
  const page = await openApp(operator, `/jobs/${job.id}`);

  await tapButton(page, "Review change request");
  await tapButton(page, "Decline");

  await expect(findButton(page, /^Pay .*\$650\.00/)).toBeEnabled();
});

test("approving a change raises the total", async ({ server, openApp }) => {
  const { job, operator } = await createJobWithPendingChange(server);
  const page = await openApp(operator, `/jobs/${job.id}/change-requests`);

  await approveChange(page);

  await expect(findButton(page, /^Pay .*\$850\.00/)).toBeEnabled();
});

test("added hours cost nothing on a budget job", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createMatchedBudgetJob(server);
  await requestChange(mechanic, job, { addPartsCents: 0 });

  const page = await openApp(operator, `/jobs/${job.id}/change-requests`);

  await expect(
    findValueRow(page, "Labor · 2 h, within the budget"),
  ).toContainText("No charge");
  await expect(findText(page, "The same as now")).toBeVisible();
});

test("the mechanic sees what a change adds after the fee", async ({
  server,
  openApp,
}) => {
  const { job, mechanic } = await createJobWithPendingChange(server);

  const page = await openApp(mechanic, `/jobs/${job.id}/change-requests`);

  await expect(
    findValueRow(page, "Your pay, after any fee · If approved"),
  ).toContainText("+$170.00");
});
