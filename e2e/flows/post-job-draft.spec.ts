import { createOperator } from "../factories/accounts";
import {
  advanceJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  WORK_SUMMARY,
} from "../factories/jobs";
import { uploadPhoto } from "../factories/photos";
import { API_ORIGIN, expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findField,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";
import {
  fillBudgetJob,
  findOption,
  postJob,
  PROBLEM,
  skipToHiringStep,
  tapPost,
  waitForPostedJob,
  fillBudget,
} from "../support/post-job-actions";

async function openFilledForm(server, openApp) {
  const operator = await createOperator(server);
  const page = await openApp(operator, "/post-job");
  await fillBudgetJob(page);
  return { page, operator };
}

async function createCancelledJob(server, values) {
  const { job, operator } = await createPostedBudgetJob(server, values);
  return operator.api.post(`/jobs/${job.id}/cancel`);
}

async function listActiveJobs(operator) {
  return (await operator.api.get("/jobs")).items;
}

/** The server receives the job, but the app gets no response. */
async function postWithLostResponse(page, operator) {
  await page.route(
    `${API_ORIGIN}/jobs`,
    async (route) => {
      await operator.api.post("/jobs", route.request().postDataJSON());
      await route.abort();
    },
    { times: 1 },
  );

  await tapPost(page);
  await expect(findButton(page, "Retry")).toBeVisible();
}

test("a draft survives a restart", async ({ server, openApp }) => {
  const { page, operator } = await openFilledForm(server, openApp);

  await page.reload();
  const job = await postJob(page, operator);

  expect(job).toMatchObject({
    tailNumber: "N123AB",
    airportIcao: "KDEN",
    problem: PROBLEM,
    budgetCents: 80_000,
  });
});

test("a discarded draft does not return after a restart", async ({
  server,
  openApp,
}) => {
  const { page } = await openFilledForm(server, openApp);

  await tapButton(page, "Discard draft");
  await tapButton(page, "Discard");
  await page.reload();

  await expect(findField(page, "Tail number")).toHaveValue("");
});

test("posting deletes the draft", async ({ server, openApp }) => {
  const { page, operator } = await openFilledForm(server, openApp);

  await postJob(page, operator);
  await page.goto("/post-job");

  await expect(findOption(page, "N123AB")).not.toBeChecked();
});

test("a post that was blocked offline is not sent on reconnecting", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openFilledForm(server, openApp);
  await disconnectNetwork(page);
  await tapPost(page);
  await expect(findButton(page, "Retry")).toBeVisible();

  await reconnectNetwork(page);
  await expect(findText(page, "Offline")).toBeHidden();

  expect(await listActiveJobs(operator)).toEqual([]);
});

test("Retry sends a post that was blocked offline", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openFilledForm(server, openApp);
  await disconnectNetwork(page);
  await tapPost(page);
  await expect(findButton(page, "Retry")).toBeVisible();
  await reconnectNetwork(page);

  await tapButton(page, "Retry");

  expect(await waitForPostedJob(page, operator)).toMatchObject({
    problem: PROBLEM,
  });
});

test("posting again after a lost response and a restart creates one job", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openFilledForm(server, openApp);
  await postWithLostResponse(page, operator);

  await page.reload();
  await postJob(page, operator);

  expect(await listActiveJobs(operator)).toHaveLength(1);
});

test("posting an edit after a lost response leads to the job that was posted", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openFilledForm(server, openApp);
  await postWithLostResponse(page, operator);

  await fillBudget(page, "900");
  await tapPost(page);
  await tapButton(page, "See jobs");

  await expect(findText(page, /^\$800 budget/)).toBeVisible();
  await expect(findButton(page, "Resume")).toBeHidden();
});

test("posting again after that warning creates a second job", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openFilledForm(server, openApp);
  await postWithLostResponse(page, operator);
  await fillBudget(page, "900");
  await tapPost(page);
  await findButton(page, "See jobs").waitFor();

  await postJob(page, operator);

  expect(await listActiveJobs(operator)).toHaveLength(2);
});

test("Repost posts the same details and photos as a new job", async ({
  server,
  openApp,
}) => {
  const operator = await createOperator(server);
  const details = {
    tailNumber: "N88SR",
    aircraftType: "Cirrus SR22",
    airportIcao: "K1V6",
    problem: "Flat left main tire",
    urgency: "today",
    budgetCents: 125_050,
    accessNote: "Tie-down 12",
    requiredQualifications: ["drug_testing_program"],
    photoKeys: [await uploadPhoto(operator)],
  };
  await createCancelledJob(server, { operator, ...details });
  const page = await openApp(operator);

  await tapButton(page, "Repost N88SR");
  await skipToHiringStep(page);
  const job = await postJob(page, operator);

  expect(job).toMatchObject({ ...details, status: "posted" });
});

test("a follow-up asks for quotes and carries the last visit's summary", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await advanceJob(
    await createMatchedBudgetJob(server),
    "done",
    { repairOutcome: "needs_parts" },
  );
  const page = await openApp(operator, `/post-job?followUpJobId=${job.id}`);

  await skipToHiringStep(page);
  const followUpJob = await postJob(page, operator);

  expect(followUpJob).toMatchObject({
    tailNumber: "N412KA",
    mode: "open",
    problem: expect.stringContaining(WORK_SUMMARY),
  });
});

test("a repost offers to continue an unfinished draft", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openFilledForm(server, openApp);
  const job = await createCancelledJob(server, { operator });
  await page.goto(`/post-job?repostJobId=${job.id}`);

  await tapButton(page, "Continue draft");

  await expect(findText(page, "N123AB at KDEN · AOG now")).toBeVisible();
});

test("a repost replaces an unfinished draft when the operator discards it", async ({
  server,
  openApp,
}) => {
  const { page, operator } = await openFilledForm(server, openApp);
  const job = await createCancelledJob(server, { operator });
  await page.goto(`/post-job?repostJobId=${job.id}`);

  await tapButton(page, "Discard it and start new");
  await tapButton(page, "Next");

  await expect(findText(page, "N412KA at KDEN")).toBeVisible();
});
