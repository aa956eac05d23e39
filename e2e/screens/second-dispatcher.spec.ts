import { createDispatcher, createPendingMechanic } from "../factories/accounts";
import { reportIncident } from "../factories/dispatch";
import { createMatchedBudgetJob } from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  fillField,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

test("a rejection after another dispatcher's", async ({ server, openApp }) => {
  const applicant = await createPendingMechanic(server);
  const firstDispatcher = await createDispatcher(server);
  const page = await openApp(
    await createDispatcher(server),
    `/applications/${applicant.id}`,
  );
  await tapButton(page, "Reject");
  await fillField(page, "Reason", "The selfie is too dark.");

  await firstDispatcher.api.post(`/dispatch/mechanics/${applicant.id}/reject`, {
    reason: "The ID has expired.",
  });
  await tapButton(findSheet(page), "Reject application");

  await expect(page.getByText("so your decision was not saved")).toBeVisible();
  await expect(findText(page, "Earlier decisions")).toBeAttached();
  await captureScreen(page, "dispatch-mechanics/decided-elsewhere");
});

test("a note on a report that is already resolved", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createMatchedBudgetJob(server);
  const report = await reportIncident(operator, job);
  const firstDispatcher = await createDispatcher(server);
  const page = await openApp(await createDispatcher(server), `/jobs/${job.id}`);
  await tapButton(page, "Resolve");
  await fillField(page, "Note", "Please repost the job.");

  await firstDispatcher.api.post(
    `/dispatch/incident-reports/${report.id}/resolve`,
    {
      note: "We reached the mechanic, who is 10 minutes out.",
    },
  );
  await tapButton(findSheet(page), "Send and resolve");

  await expect(findSheet(page).getByText("10 minutes out")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/resolved-elsewhere");
});
