import { DAY_MS, MINUTE_MS } from "../../src/utils/time";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
  createPendingMechanic,
} from "../factories/accounts";
import { reportIncident } from "../factories/dispatch";
import {
  advanceJob,
  createHiredJob,
  createMatchedBudgetJob,
  createPostedOpenJob,
  requestChange,
} from "../factories/jobs";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  fillField,
  findButton,
  findSheet,
  findText,
  tapButton,
} from "../support/page-actions";

/** One unpaid, one late and one unfilled job. */
async function createJobsNeedingAttention(server) {
  const operator = await createOperator(server);
  const mechanic = await createApprovedMechanic(server);

  await server.advanceTime(-2 * DAY_MS - 80 * MINUTE_MS);
  const cessna = {
    tailNumber: "N5521R",
    aircraftType: "Cessna 182",
    airportIcao: "KBJC",
    budgetCents: 41_500,
  };
  await advanceJob(
    await createMatchedBudgetJob(server, { operator, mechanic, ...cessna }),
    "done",
  );

  await server.advanceTime(2 * DAY_MS);
  await createHiredJob(server, {
    operator,
    mechanic,
    tailNumber: "N27TB",
    aircraftType: "TBM 850",
  });

  await server.advanceTime(38 * MINUTE_MS);
  await createPostedOpenJob(server, {
    operator,
    tailNumber: "N731PC",
    aircraftType: "Pilatus PC-12",
    contactPhone: "3035550142",
  });
  await server.advanceTime(42 * MINUTE_MS);
}

test("the Board with jobs that need attention", async ({ server, openApp }) => {
  await createJobsNeedingAttention(server);
  await createPendingMechanic(server);

  const page = await openApp(await createDispatcher(server), "/board");
  await expect(findText(page, "Unpaid")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/board");

  await tapButton(page, /N731PC/);
  await tapButton(page, "Alert again");
  await expect(findText(page, /^Sent again/)).toBeVisible();
  await captureScreen(page, "dispatch-jobs/job-posted");
  await tapButton(page, "Back");

  await tapButton(page, /N27TB/);
  await expect(findText(page, /^Was due/)).toBeVisible();
  await captureScreen(page, "dispatch-jobs/job-late");
  await tapButton(page, "Back");

  await page.getByRole("checkbox", { name: "In progress" }).click();
  await expect(findText(page, "Jobs in progress")).toBeVisible();
  await expect(findButton(page, /N27TB/)).toBeVisible();
  await captureScreen(page, "dispatch-jobs/board-filtered");

  await fillField(page, "Search by tail number", "N9");
  await expect(findText(page, "No jobs found")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/board-no-results");

  await tapButton(page, "Clear search");
  await disconnectNetwork(page);
  await tapButton(page, "Alert again");
  await expect(findButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/board-offline");
});

test("a cancelled job", async ({ server, openApp }) => {
  const { job, operator } = await createHiredJob(server);
  await operator.api.post(`/jobs/${job.id}/cancel`);

  const page = await openApp(await createDispatcher(server), `/jobs/${job.id}`);
  await expect(findText(page, "The operator cancelled this job")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/job-cancelled");
});

test("the empty Board", async ({ server, openApp }) => {
  const page = await openApp(await createDispatcher(server), "/board");
  await expect(findText(page, "All clear")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/board-empty");
});

test("a reported job in progress", async ({ server, openApp }) => {
  const { job, operator, mechanic } = await advanceJob(
    await createHiredJob(server, {
      contactPhone: "3035550142",
      accessNote: "Signature FBO, hangar 4",
    }),
    "working",
  );
  await requestChange(mechanic, job);
  await reportIncident(
    operator,
    job,
    "The mechanic left and the job still shows as working.",
  );

  const page = await openApp(await createDispatcher(server), `/jobs/${job.id}`);
  await expect(findButton(page, "Resolve")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/job-reported");

  await tapButton(page, "Resolve");
  await captureScreen(page, "dispatch-jobs/resolve-report");
  await tapButton(findSheet(page), "Not now");

  await tapButton(page, "Close job");
  await captureScreen(page, "dispatch-jobs/close");
  await tapButton(findSheet(page), "Not now");

  await findText(page, "Mechanic").scrollIntoViewIfNeeded();
  await captureScreen(page, "dispatch-jobs/job-contacts");

  await findText(page, "Problem reported").scrollIntoViewIfNeeded();
  await captureScreen(page, "dispatch-jobs/job-history");

  await tapButton(page, "Mark done");
  await tapButton(findSheet(page), "Mark done");
  await expect(findText(page, "Summary required")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/mark-done-invalid");
});

test("a job that changed behind the Close sheet", async ({
  server,
  openApp,
}) => {
  const hiredJob = await createHiredJob(server);
  const page = await openApp(
    await createDispatcher(server),
    `/jobs/${hiredJob.job.id}`,
  );
  await tapButton(page, "Close job");
  await fillField(page, "Reason", "The mechanic has not left.");
  await advanceJob(hiredJob, "en_route");

  await tapButton(findSheet(page), "Close job");
  await expect(findButton(page, "Review job")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/close-job-changed");
});

test("a refund", async ({ server, openApp }) => {
  const { job } = await advanceJob(await createHiredJob(server), "paid");

  const page = await openApp(await createDispatcher(server), `/jobs/${job.id}`);
  await tapButton(page, "Refund");
  await fillField(page, "Reason", "The fault came back on the first start.");
  await captureScreen(page, "dispatch-jobs/refund");

  await tapButton(findSheet(page), "Refund $650.00");
  await findText(page, "Refunded in full").scrollIntoViewIfNeeded();
  await captureScreen(page, "dispatch-jobs/job-refunded");

  await findText(
    page,
    "The fault came back on the first start.",
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, "dispatch-jobs/job-refunded-history");
});

test("a declined refund", async ({ server, openApp }) => {
  const { job } = await advanceJob(await createHiredJob(server), "paid");
  await server.setPaymentProcessorMode("declines_refunds");

  const page = await openApp(await createDispatcher(server), `/jobs/${job.id}`);
  await tapButton(page, "Refund");
  await fillField(page, "Reason", "The fault came back on the first start.");
  await tapButton(findSheet(page), "Refund $650.00");
  await expect(findSheet(page).getByRole("alert")).toBeVisible();
  await captureScreen(page, "dispatch-jobs/refund-declined");

  await tapButton(findSheet(page), "Not now");
  await findText(page, /^Refund failed/).scrollIntoViewIfNeeded();
  await captureScreen(page, "dispatch-jobs/job-refund-failed");
});
