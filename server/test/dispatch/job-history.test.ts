import { expect, it } from "vitest";
import { expireJobs } from "../../src/modules/jobs/expire-jobs.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import { DECLINED_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import { applyDecision } from "../factories/applications.ts";
import {
  createJobWithPendingChange,
  declineChange,
} from "../factories/change-requests.ts";
import {
  createReportedJob,
  postResolution,
} from "../factories/incident-reports.ts";
import {
  createDoneJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createWorkingJob,
  postCancellation,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import {
  createPaidJob,
  createPendingPayment,
  refundJob,
  submitPayment,
} from "../factories/payments.ts";
import { createDispatcher, updateOperatorAccount } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";

async function fetchDispatchJob(job) {
  const dispatcher = await createDispatcher();
  return getSuccessBody(dispatcher.client.get(`/dispatch/jobs/${job.id}`));
}

async function fetchLastEvents(job, eventCount = 1) {
  const { history } = await fetchDispatchJob(job);
  return history.slice(-eventCount);
}

async function postDispatchAction(job, action, body) {
  const dispatcher = await createDispatcher();
  await getSuccessBody(
    dispatcher.client.post(`/dispatch/jobs/${job.id}/${action}`).send(body),
  );
}

it("records a repeated alert", async () => {
  const { job } = await createPostedBudgetJob();

  await postDispatchAction(job, "alert-again");

  expect(await fetchLastEvents(job)).toMatchObject([
    { type: "alerted_again", actorName: "Morgan Hale" },
  ]);
});

it("records who cancelled and why", async () => {
  const { job, mechanic } = await createMatchedBudgetJob();

  await postCancellation(mechanic, job, "My truck broke down.");

  expect(await fetchLastEvents(job, 2)).toMatchObject([
    {
      type: "cancelled",
      actorName: "Dana Ortiz",
      note: "My truck broke down.",
    },
    { type: "replaced" },
  ]);
});

it("records a suspension's cancellation under the dispatcher's name", async () => {
  const { job, mechanic } = await createMatchedBudgetJob();

  await applyDecision(mechanic, "suspend");

  expect(await fetchLastEvents(job, 2)).toMatchObject([
    { type: "cancelled", actorName: "Morgan Hale" },
    { type: "replaced" },
  ]);
});

it("records a dispatcher's reason for marking a job done", async () => {
  const { job } = await createWorkingJob();

  await postDispatchAction(job, "complete", {
    reason: "The phone died.",
    workSummary: WORK_SUMMARY,
  });

  expect(await fetchLastEvents(job)).toMatchObject([
    { type: "done", note: "The phone died." },
  ]);
});

it.each([
  ["before", async () => {}],
  ["after", () => expireJobs(context)],
])("shows one expiry %s the periodic task has run", async (_when, runTask) => {
  const { job } = await createPostedBudgetJob();
  clock.advanceTime(DAY_MS);

  await runTask();

  expect((await fetchDispatchJob(job)).history).toMatchObject([
    { type: "posted" },
    { type: "expired", occurredAt: job.expiresAt },
  ]);
});

it("records who declined a change request", async () => {
  const { job, operator, changeRequest } = await createJobWithPendingChange();

  await declineChange(operator, changeRequest);

  expect(await fetchLastEvents(job)).toMatchObject([
    { type: "change_declined", actorName: "Front Range Charter" },
  ]);
});

it("shows an unconfirmed payment as pending", async () => {
  const { job } = await createPendingPayment();

  expect(await fetchLastEvents(job)).toMatchObject([
    { type: "payment_pending", amountCents: 80_000 },
  ]);
});

it("shows a declined payment once", async () => {
  const doneJob = await createDoneJob();

  await submitPayment(doneJob, { card: { number: DECLINED_CARD_NUMBER } });

  expect(await fetchLastEvents(doneJob.job, 2)).toMatchObject([
    { type: "done" },
    { type: "payment_failed" },
  ]);
});

it("shows a refund once", async () => {
  const { job } = await createPaidJob();

  await refundJob(job);

  expect(await fetchLastEvents(job, 2)).toMatchObject([
    { type: "paid" },
    { type: "refund", refundStatus: "refunded" },
  ]);
});

it("records a report and its resolution", async () => {
  const { job, report } = await createReportedJob();

  await postResolution(await createDispatcher(), report, "We called them.");

  expect(await fetchLastEvents(job, 2)).toMatchObject([
    { type: "incident_reported", note: "The mechanic never arrived." },
    { type: "incident_resolved", note: "We called them." },
  ]);
});

it("names the account by its company name, and the event by the person", async () => {
  const { job, operator } = await createPostedBudgetJob();

  await updateOperatorAccount(operator, { companyName: "Summit Air LLC" });

  expect(await fetchDispatchJob(job)).toMatchObject({
    operatorName: "Summit Air LLC",
    history: [{ type: "posted", actorName: "Front Range Charter" }],
  });
});
