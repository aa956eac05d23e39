import {
  createDispatcher,
  createOperator,
  createPendingMechanic,
} from "../factories/accounts";
import {
  advanceJob,
  createHiredJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  failRequests,
  fillField,
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

test("suspending an operator", async ({ server, openApp }) => {
  await createOperator(server, { displayName: "Flatirons Flight School" });
  const { operator } = await createPostedBudgetJob(server);
  const operatorPage = await openApp(operator);

  const page = await openApp(await createDispatcher(server), "/operators");
  await tapButton(page, /Front Range Charter/);
  await tapButton(page, "Suspend");
  await fillField(page, "Reason", "Three jobs were left unpaid.");
  await captureScreen(page, "moderation/suspend-operator");

  await tapButton(findSheet(page), "Suspend operator");
  await expect(findButton(page, "Reinstate")).toBeVisible();
  await captureScreen(page, "moderation/operator-suspended");

  await tapButton(page, "Back");
  await captureScreen(page, "moderation/operators");

  await expect(
    findText(operatorPage, "Your account is suspended"),
  ).toBeVisible();
  await captureScreen(operatorPage, "moderation/suspended-home");
});

test("reporting a review and blocking its author", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await advanceJob(
    await createHiredJob(server),
    "paid",
  );
  await operator.api.post(`/jobs/${job.id}/review`, {
    stars: 1,
    text: "Never showed up.",
  });

  const page = await openApp(mechanic, `/mechanics/${mechanic.id}`);
  await tapButton(page, /^Report the review/);
  await fillField(page, "Reason", "I did the work, and they paid for it.");
  await captureScreen(page, "moderation/report-review");
  await tapButton(findSheet(page), "Report review");
  await expect(findText(page, "Reported")).toBeVisible();
  await captureScreen(page, "moderation/review-reported");

  const jobPage = await openApp(mechanic, `/jobs/${job.id}`);
  await tapButton(jobPage, "More actions");
  await tapButton(jobPage, /^Block Front Range Charter/);
  await captureScreen(jobPage, "moderation/block");
  await tapButton(findSheet(jobPage), "Block");
  await expect(findSheet(jobPage)).toBeHidden();

  const blockedPage = await openApp(mechanic, "/profile/blocked");
  await expect(
    findButton(blockedPage, "Unblock Front Range Charter"),
  ).toBeVisible();
  await captureScreen(blockedPage, "moderation/blocked");

  const dispatcherPage = await openApp(
    await createDispatcher(server),
    `/jobs/${job.id}`,
  );
  await expect(findButton(dispatcherPage, "Keep")).toBeVisible();
  await captureScreen(dispatcherPage, "moderation/reported-review");
});

test("an ID image that fails to load", async ({ server, openApp }) => {
  await createPendingMechanic(server);
  const page = await openApp(await createDispatcher(server), "/queue");
  const restoreRequests = await failRequests(page, "/photos/**");

  await tapButton(page, /Dana Ortiz/);
  await expect(findButton(page, "Retry Selfie")).toBeVisible();
  await captureScreen(page, "moderation/id-image-failed");

  await restoreRequests();
  await tapButton(page, "Retry Government ID");
  await tapButton(page, "Retry Selfie");
  await expect(
    findText(page, "Complete the three checks to approve."),
  ).toBeVisible();
});
