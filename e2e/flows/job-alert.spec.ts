import { DAY_MS } from "../../src/utils/time";
import { createApprovedMechanic } from "../factories/accounts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs";
import { API_ORIGIN, expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";

async function openBudgetJob(server, openApp) {
  const mechanic = await createApprovedMechanic(server);
  const { job, operator } = await createPostedBudgetJob(server);
  const page = await openApp(mechanic, `/jobs/${job.id}`);
  await findButton(page, "Accept at $800").waitFor();

  return { page, operator, jobPath: `/jobs/${job.id}` };
}

/** Taps Accept and holds its request. Resolves to the route, whose `continue` sends it. */
async function holdAcceptRequest(page) {
  let resolveRoute;
  const heldRoute = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(`${API_ORIGIN}/jobs/*/accept`, resolveRoute);

  await tapButton(page, "Accept at $800");
  return heldRoute;
}

async function acceptWhileOffline(page) {
  await disconnectNetwork(page);
  await tapButton(page, "Accept at $800");
  await findButton(page, "Retry").waitFor();
}

test('of two mechanics who accept, one is assigned and the other sees "Job already taken"', async ({
  server,
  openApp,
}) => {
  const mechanics = [
    await createApprovedMechanic(server),
    await createApprovedMechanic(server, { displayName: "Sam Becker" }),
  ];
  const { job, operator } = await createPostedBudgetJob(server);
  const pages = await Promise.all(
    mechanics.map((mechanic) => openApp(mechanic, `/jobs/${job.id}`)),
  );

  const routes = await Promise.all(pages.map(holdAcceptRequest));
  await Promise.all(routes.map((route) => route.continue()));
  await Promise.all(routes.map((route) => route.request().response()));

  const { mechanicId } = await operator.api.get(`/jobs/${job.id}`);
  const [winnerPage, loserPage] =
    mechanicId === mechanics[0].id ? pages : pages.toReversed();
  await expect(findText(winnerPage, "Active Job")).toBeVisible();
  await expect(
    loserPage.getByRole("heading", { name: "Job already taken" }),
  ).toBeVisible();
});

test("a taken job leads on to the nearby jobs", async ({ server, openApp }) => {
  const { job } = await createMatchedBudgetJob(server);
  const page = await openApp(
    await createApprovedMechanic(server),
    `/jobs/${job.id}`,
  );

  await tapButton(page, "See nearby jobs");

  await expect(findText(page, "No open jobs nearby")).toBeVisible();
});

test("an open alert shows that the job was cancelled", async ({
  server,
  openApp,
}) => {
  const { page, operator, jobPath } = await openBudgetJob(server, openApp);

  await operator.api.post(`${jobPath}/cancel`);

  await expect(findText(page, "Job cancelled")).toBeVisible();
});

test("an open alert shows that the job has expired", async ({
  server,
  openApp,
}) => {
  const { page } = await openBudgetJob(server, openApp);

  await server.advanceTime(DAY_MS);
  await server.runPeriodicTask("expire_jobs");

  await expect(findText(page, "Job expired")).toBeVisible();
});

test("an open alert shows a raised budget", async ({ server, openApp }) => {
  const { page, operator, jobPath } = await openBudgetJob(server, openApp);

  await operator.api.patch(jobPath, { budgetCents: 95_000 });

  await expect(findButton(page, "Accept at $950")).toBeVisible();
});

test("an acceptance that was blocked offline is not sent after reconnecting", async ({
  server,
  openApp,
}) => {
  const { page, operator, jobPath } = await openBudgetJob(server, openApp);
  await acceptWhileOffline(page);

  // The new budget appears only once the app has resumed its requests.
  await operator.api.patch(jobPath, { budgetCents: 95_000 });
  await reconnectNetwork(page);
  await findButton(page, "Accept at $950").waitFor();

  expect(await operator.api.get(jobPath)).toMatchObject({ status: "posted" });
});

test("Retry sends an acceptance that was blocked offline", async ({
  server,
  openApp,
}) => {
  const { page } = await openBudgetJob(server, openApp);
  await acceptWhileOffline(page);

  await reconnectNetwork(page);
  await tapButton(page, "Retry");

  await expect(findText(page, "Active Job")).toBeVisible();
});

test("coming on duty alerts the mechanic to a job that they missed", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server, { onDuty: false });
  await mechanic.api.post("/notifications/read");
  const { job } = await createPostedBudgetJob(server);
  const page = await openApp(mechanic);

  await page.getByRole("switch", { name: "Off duty" }).click();

  await expect(findButton(page, "Notifications, 1 unread")).toBeVisible();
  const { items } = await mechanic.api.get("/notifications");
  expect(items[0]).toMatchObject({ type: "job_alert", jobId: job.id });
});

test("a new job appears in the nearby list without a refresh", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createApprovedMechanic(server));
  await findText(page, "No open jobs nearby").waitFor();

  await createPostedBudgetJob(server);

  await expect(findText(page, "You earn $680.00")).toBeVisible();
});

test("a job is hidden from a mechanic who lacks its required qualification", async ({
  server,
  openApp,
}) => {
  const mechanic = await createApprovedMechanic(server, {
    qualifications: ["drug_testing_program"],
  });
  await createPostedBudgetJob(server, {
    tailNumber: "N135CH",
    requiredQualifications: ["drug_testing_program"],
  });
  await createPostedBudgetJob(server, {
    tailNumber: "N337MR",
    requiredQualifications: ["inspection_authorization"],
  });

  const page = await openApp(mechanic);

  await expect(findButton(page, /N135CH/)).toBeVisible();
  await expect(page.getByText("N337MR")).toHaveCount(0);
});
