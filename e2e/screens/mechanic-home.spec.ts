import { createApprovedMechanic, createOperator } from "../factories/accounts";
import {
  advanceJob,
  createHiredJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  offerQuote,
} from "../factories/jobs";
import {
  connectPayoutAccount,
  createPaidBudgetJob,
  createReviewedJobs,
} from "../factories/mechanic-history";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findText,
  tapButton,
} from "../support/page-actions";

const CIRRUS_JOB = {
  tailNumber: "N88SR",
  aircraftType: "Cirrus SR22",
  airportIcao: "KAPA",
  problem: "Flat left main tire on the transient ramp.",
  urgency: "today",
};

test("nearby jobs, Levels, and the duty toggle offline", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const mechanic = await createApprovedMechanic(server);
  await createReviewedJobs(server, {
    operator,
    mechanic,
    reviewStars: [5, 5, 5, 4],
  });
  await createPostedOpenJob(server, { operator, ...CIRRUS_JOB });
  await createPostedBudgetJob(server, { operator });

  const page = await openApp(mechanic);
  await expect(findText(page, "You earn $680.00")).toBeVisible();
  await captureScreen(page, "mechanic-home/nearby-jobs");

  await tapButton(page, /15% fee/);
  await expect(findText(page, "Your level")).toBeVisible();
  await captureScreen(page, "mechanic-home/levels");

  await tapButton(page, "Back");
  await disconnectNetwork(page);
  await page.getByRole("switch", { name: "On duty" }).click();
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "mechanic-home/offline");
});

test("live work on Home and in My jobs", async ({ server, openApp }) => {
  const { operator, mechanic } = await createPaidBudgetJob(server);
  const parties = { operator, mechanic };
  await connectPayoutAccount(mechanic);
  const { job: cancelledJob } = await createMatchedBudgetJob(server, {
    ...parties,
    ...CIRRUS_JOB,
  });
  await operator.api.post(`/jobs/${cancelledJob.id}/cancel`);
  await advanceJob(await createHiredJob(server, parties), "en_route");
  await advanceJob(
    await createMatchedBudgetJob(server, {
      ...parties,
      tailNumber: "N27TB",
      aircraftType: "TBM 850",
    }),
    "done",
  );
  const { job: quotedJob, operator: quotedOperator } =
    await createPostedOpenJob(server, CIRRUS_JOB);
  await offerQuote(mechanic, quotedJob);

  const page = await openApp(mechanic);
  await expect(findText(page, "Awaiting payment")).toBeVisible();
  await captureScreen(page, "mechanic-home/active-jobs");

  await page.goto("/my-jobs");
  await expect(findText(page, "Awaiting payment")).toBeVisible();
  await captureScreen(page, "my-jobs/active");

  await page.getByRole("radio", { name: "Open quotes" }).click();
  await expect(findText(page, "$650.00")).toBeVisible();
  await captureScreen(page, "my-jobs/quotes");

  await page.getByRole("radio", { name: "History" }).click();
  await expect(findText(page, "$680.00")).toBeVisible();
  await captureScreen(page, "my-jobs/history");

  await quotedOperator.api.post(`/jobs/${quotedJob.id}/cancel`);
  await page.getByRole("radio", { name: "Past quotes" }).click();
  await expect(
    findText(page, /^The job was cancelled\s+\w+ \d+/),
  ).toBeVisible();
  await captureScreen(page, "my-jobs/past-quotes");
});

test("more jobs than the next level needs, for a long name", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server, {
    displayName: "Featherstonehaugh Intercontinental Aviation Management Group",
  });
  const mechanic = await createApprovedMechanic(server);
  await createReviewedJobs(server, {
    operator,
    mechanic,
    reviewStars: Array(11).fill(4),
  });
  await createHiredJob(server, { operator, mechanic });

  const page = await openApp(mechanic);
  await expect(findText(page, /^Due /)).toBeVisible();
  await captureScreen(page, "mechanic-home/long-name");

  await findText(page, "11 jobs").scrollIntoViewIfNeeded();
  await captureScreen(page, "mechanic-home/rating-needed");
});

test("off duty with no jobs", async ({ server, openApp }) => {
  const mechanic = await createApprovedMechanic(server, { onDuty: false });
  const page = await openApp(mechanic, "/", {
    device: { deniedPermissions: ["notifications"] },
  });
  await expect(findText(page, "No open jobs nearby")).toBeVisible();
  await captureScreen(page, "mechanic-home/empty");

  await page.goto("/my-jobs");
  await expect(findText(page, "No active jobs")).toBeVisible();
  await captureScreen(page, "my-jobs/empty");
});
