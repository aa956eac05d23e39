import { beforeEach, expect, it } from "vitest";
import { sendAttentionNotices } from "../../src/modules/dispatch/jobs/send-attention-notices.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/utils/time.ts";
import { createReportedJob } from "../factories/incident-reports.ts";
import {
  createDoneJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  postAcceptance,
} from "../factories/jobs.ts";
import { registerPushToken } from "../factories/notifications.ts";
import { createJobWithUnavailableMechanic } from "../factories/replacements.ts";
import { createReportedReview } from "../factories/reviews.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  listNotifications,
} from "../factories/users.ts";
import {
  clock,
  context,
  inbox,
  pushSender,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

async function sendNoticesAfter(delayMs) {
  clock.advanceTime(delayMs);
  await sendAttentionNotices(context);
  await waitForIdleQueue();
}

function listNotices() {
  return listNotifications(dispatcher, "job_attention");
}

it.each([
  ["no mechanic could be alerted", createPostedBudgetJob, 0],
  ["suspended", createJobWithUnavailableMechanic, 0],
  ["past the promised arrival", createMatchedBudgetJob, 3 * HOUR_MS],
  ["still unpaid", createDoneJob, DAY_MS],
  ["review", createReportedReview, 0],
])(
  'sends a notice that says "%s"',
  async (expectedText, createScenario, delayMs) => {
    const { job } = await createScenario();

    await sendNoticesAfter(delayMs);

    expect(await listNotices()).toMatchObject([
      { jobId: job.id, body: expect.stringContaining(expectedText) },
    ]);
  },
);

it("sends nothing for a job that needs no attention", async () => {
  await createMatchedBudgetJob();

  await sendNoticesAfter(MINUTE_MS);

  expect(await listNotices()).toEqual([]);
});

it("sends one notice for a job that alerted nobody and stays unfilled", async () => {
  await createPostedBudgetJob();

  await sendNoticesAfter(0);
  await sendNoticesAfter(HOUR_MS);

  expect(await listNotices()).toHaveLength(1);
});

it("sends one notice from concurrent runs", async () => {
  await createPostedBudgetJob();

  await Promise.all([sendNoticesAfter(0), sendNoticesAfter(0)]);

  expect(await listNotices()).toHaveLength(1);
});

it("sends another notice when the job has a different problem", async () => {
  const { job } = await createPostedBudgetJob();
  await sendNoticesAfter(0);
  await postAcceptance(await createApprovedMechanic(), job);

  await sendNoticesAfter(3 * HOUR_MS);

  expect(await listNotices()).toHaveLength(2);
});

it.each([
  ["an unfilled job", createPostedBudgetJob],
  ["a report", createReportedJob],
])("sends one push and one email for %s", async (_title, createScenario) => {
  const token = await registerPushToken(dispatcher);
  await createScenario();

  await sendNoticesAfter(0);

  expect(pushSender.listPushes(token)).toHaveLength(1);
  expect(inbox.listEmails(dispatcher.email)).toHaveLength(1);
});
