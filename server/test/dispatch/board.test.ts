import { beforeEach, describe, expect, it } from "vitest";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/utils/time.ts";
import { applyDecision } from "../factories/applications.ts";
import {
  createReportedJob,
  postResolution,
} from "../factories/incident-reports.ts";
import {
  advanceJob,
  createDoneJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createWorkingJob,
} from "../factories/jobs.ts";
import { createPaidJob, createPendingPayment } from "../factories/payments.ts";
import { createHiredJob } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createMechanicWithStatus,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

function fetchBoard(query = {}) {
  return getSuccessBody(dispatcher.client.get("/dispatch/jobs").query(query));
}

async function listAttentionItems() {
  const board = await fetchBoard();
  return board.items.flatMap((job) => job.attentionItems);
}

async function listJobIds(query) {
  const board = await fetchBoard(query);
  const remainingIds = board.nextCursor
    ? await listJobIds({ ...query, cursor: board.nextCursor })
    : [];

  return [...board.items.map((job) => job.id), ...remainingIds];
}

describe("a job needs attention", () => {
  it("when it is AOG and nobody was alerted", async () => {
    const { job } = await createPostedBudgetJob();

    expect(await listAttentionItems()).toEqual([
      { reason: "nobody_alerted", since: job.createdAt },
    ]);
  });

  it("when it is AOG and unfilled after 15 minutes", async () => {
    await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();

    clock.advanceTime(15 * MINUTE_MS);

    expect(await listAttentionItems()).toEqual([
      { reason: "unfilled", since: job.createdAt },
    ]);
  });

  it("when its mechanic is past the quoted arrival time", async () => {
    const { job } = await createHiredJob();

    clock.advanceTime(HOUR_MS);

    expect(await listAttentionItems()).toEqual([
      { reason: "mechanic_late", since: job.etaAt },
    ]);
  });

  it("when its mechanic is suspended during the work", async () => {
    const { mechanic } = await createWorkingJob();

    const { decisions } = await applyDecision(mechanic, "suspend");

    expect(await listAttentionItems()).toEqual([
      { reason: "mechanic_suspended", since: decisions[0].createdAt },
    ]);
  });

  it("when it is unpaid a day after done", async () => {
    const { job } = await createDoneJob();

    clock.advanceTime(DAY_MS);

    expect(await listAttentionItems()).toEqual([
      { reason: "unpaid", since: job.doneAt },
    ]);
  });

  it("when its payment is unconfirmed after a minute", async () => {
    await createPendingPayment();

    clock.advanceTime(MINUTE_MS);

    expect(await listAttentionItems()).toMatchObject([
      { reason: "payment_unconfirmed" },
    ]);
  });

  it("when it has an unresolved incident report", async () => {
    const { report } = await createReportedJob();

    expect(await listAttentionItems()).toEqual([
      { reason: "incident_reported", since: report.createdAt },
    ]);
  });
});

describe("a job needs no attention", () => {
  it.each([
    {
      state: "AOG and 14 minutes old",
      urgency: "aog_now",
      ageMs: 14 * MINUTE_MS,
    },
    { state: "unfilled but not AOG", urgency: "today", ageMs: HOUR_MS },
    { state: "expired", urgency: "aog_now", ageMs: DAY_MS },
  ])("when it is $state", async ({ urgency, ageMs }) => {
    await createApprovedMechanic();
    await createPostedBudgetJob({ urgency });

    clock.advanceTime(ageMs);

    expect(await listAttentionItems()).toEqual([]);
  });

  it("when its mechanic has started work by the arrival time", async () => {
    await advanceJob(await createHiredJob(), "working");

    clock.advanceTime(HOUR_MS);

    expect(await listAttentionItems()).toEqual([]);
  });

  it("when its incident report is resolved", async () => {
    const { report } = await createReportedJob();

    await postResolution(dispatcher, report);

    expect(await listAttentionItems()).toEqual([]);
  });
});

describe("GET /dispatch/jobs", () => {
  it.each([1, 20])(
    "lists each job once, by worst reason and then longest wait, in pages of %i",
    async (limit) => {
      const unpaid = await createDoneJob();
      clock.advanceTime(DAY_MS);
      const olderUnfilled = await createPostedBudgetJob();
      const newerUnfilled = await createPostedBudgetJob();
      const uncovered = await createPostedBudgetJob({ airportIcao: "KASE" });
      clock.advanceTime(HOUR_MS);

      expect(await listJobIds({ limit })).toEqual([
        uncovered.job.id,
        olderUnfilled.job.id,
        newerUnfilled.job.id,
        unpaid.job.id,
      ]);
    },
  );

  it("counts jobs by group and mechanics to review", async () => {
    await createMatchedBudgetJob();
    await createPostedBudgetJob();
    await createPostedBudgetJob({ airportIcao: "KASE" });
    await createMechanicWithStatus("pending");

    const { counts } = await fetchBoard();

    expect(counts).toEqual({
      attention: 1,
      unfilled: 2,
      inProgress: 1,
      toReview: 1,
    });
  });

  it("lists only posted jobs in the unfilled group", async () => {
    await createMatchedBudgetJob();
    const { job } = await createPostedBudgetJob();

    expect(await listJobIds({ group: "unfilled" })).toEqual([job.id]);
  });

  it("pages through the in-progress group, newest first", async () => {
    const { job: matchedJob } = await createMatchedBudgetJob();
    const { job: workingJob } = await createWorkingJob();
    await createPostedBudgetJob();

    expect(await listJobIds({ group: "in_progress", limit: 1 })).toEqual([
      workingJob.id,
      matchedJob.id,
    ]);
  });

  it("finds a past job by its whole tail number", async () => {
    const { job } = await createPaidJob({ tailNumber: "N731PC" });
    await createPostedBudgetJob();

    expect(await listJobIds({ tailNumber: " n 731pc" })).toEqual([job.id]);
  });

  it("finds an active job by part of its tail number", async () => {
    const { job } = await createMatchedBudgetJob({ tailNumber: "N731PC" });
    await createPostedBudgetJob();

    expect(await listJobIds({ tailNumber: "1pc" })).toEqual([job.id]);
  });

  it("rejects a malformed cursor", async () => {
    const response = await dispatcher.client.get("/dispatch/jobs?cursor=abc.1");

    expect(response.status).toBe(400);
  });
});
