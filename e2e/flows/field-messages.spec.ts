import { createOperator } from "../factories/accounts";
import { advanceJob, createMatchedBudgetJob } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import { fillField, findText, tapButton } from "../support/page-actions";
import {
  completeAircraftStep,
  findOption,
  PROBLEM,
} from "../support/post-job-actions";

const FULLY_VISIBLE = { ratio: 1 };

test.use({ viewport: { width: 320, height: 568 } });

async function openWorkingJob(server, openApp) {
  const { job, mechanic } = await advanceJob(
    await createMatchedBudgetJob(server),
    "working",
  );
  return openApp(mechanic, `/jobs/${job.id}`);
}

async function openScheduledJob(server, openApp) {
  const page = await openApp(await createOperator(server), "/post-job");
  await completeAircraftStep(page);
  await fillField(page, "Problem", PROBLEM);
  await findOption(page, "Scheduled").click();
  return page;
}

test("a text field's error is clear of the footer", async ({
  server,
  openApp,
}) => {
  const page = await openWorkingJob(server, openApp);
  // At this height the footer crosses the field, which the browser does not scroll for.
  await page.setViewportSize({ width: 320, height: 450 });

  await tapButton(page, "Done");

  await expect(findText(page, "Summary required")).toBeInViewport(
    FULLY_VISIBLE,
  );
});

test("a selected option's hint is clear of the footer", async ({
  server,
  openApp,
}) => {
  const page = await openScheduledJob(server, openApp);

  await expect(findText(page, /Local time at KDEN/)).toBeInViewport(
    FULLY_VISIBLE,
  );
});

test("the due time's error is clear of the footer", async ({
  server,
  openApp,
}) => {
  const page = await openScheduledJob(server, openApp);
  await tapButton(page, "Set date and time");
  await page
    .getByLabel("Date and time", { exact: true })
    .fill("2020-01-15T08:30");

  await tapButton(page, "Set time");

  await expect(findText(page, "Pick a time in the future")).toBeInViewport(
    FULLY_VISIBLE,
  );
});
