import { beforeEach, describe, expect, it } from "vitest";
import { applyDecision } from "../factories/applications.ts";
import {
  approveChange,
  createJobWithPendingChange,
} from "../factories/change-requests.ts";
import { createReportedJob } from "../factories/incident-reports.ts";
import {
  advanceJob,
  createDoneJob,
  createEnRouteJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createWorkingJob,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import {
  createPaidJob,
  createPendingPayment,
  payJob,
} from "../factories/payments.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  listNotifications,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock, waitForIdleQueue } from "../support/test-server.ts";

const reason = "Confirmed with the operator by phone.";

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

function postJobAction(job, action, body) {
  return dispatcher.client
    .post(`/dispatch/jobs/${job.id}/${action}`)
    .send(body);
}

function fetchDispatchJob(job) {
  return getSuccessBody(dispatcher.client.get(`/dispatch/jobs/${job.id}`));
}

describe("GET /dispatch/jobs/{id}", () => {
  it("returns both parties' contacts", async () => {
    const mechanic = await createApprovedMechanic({ phone: "3035550142" });
    const { job, operator } = await createMatchedBudgetJob({ mechanic });

    expect(await fetchDispatchJob(job)).toMatchObject({
      operatorContact: { email: operator.email },
      mechanicContact: { email: mechanic.email, phone: "3035550142" },
    });
  });

  it("returns the incident reports", async () => {
    const { job, report } = await createReportedJob();

    expect(await fetchDispatchJob(job)).toMatchObject({
      incidentReports: [report],
    });
  });

  it("returns the history, oldest first", async () => {
    const hiredJob = await createJobWithPendingChange();
    await approveChange(hiredJob.operator, hiredJob.changeRequest);
    await payJob(await advanceJob(hiredJob, "done"));

    const { history } = await fetchDispatchJob(hiredJob.job);

    expect(history).toMatchObject([
      { type: "posted", actorName: "Front Range Charter" },
      { type: "matched", actorName: "Dana Ortiz" },
      { type: "change_requested", addHours: 2, amountCents: 8_500 },
      { type: "change_approved" },
      { type: "en_route" },
      { type: "working" },
      { type: "done" },
      { type: "paid", amountCents: 93_500 },
    ]);
  });
});

describe("POST /dispatch/jobs/{id}/alert-again", () => {
  it("alerts a mechanic in a second round", async () => {
    const mechanic = await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();

    await postJobAction(job, "alert-again");
    await waitForIdleQueue();

    expect(await listNotifications(mechanic, "job_alert")).toMatchObject([
      { alertRound: 1 },
      { alertRound: 2 },
    ]);
  });

  it.each([
    [50_000, 2],
    [60_000, 3],
  ])(
    "repeated after %i ms leaves a mechanic with %i alerts",
    async (delayMs, expectedCount) => {
      const mechanic = await createApprovedMechanic();
      const { job } = await createPostedBudgetJob();
      await postJobAction(job, "alert-again");
      await waitForIdleQueue();
      clock.advanceTime(delayMs);

      await postJobAction(job, "alert-again");
      await waitForIdleQueue();

      expect(await listNotifications(mechanic, "job_alert")).toHaveLength(
        expectedCount,
      );
    },
  );

  it("refuses a matched job", async () => {
    const { job } = await createMatchedBudgetJob();

    const response = await postJobAction(job, "alert-again");

    expect(response.body).toMatchObject({
      status: 409,
      code: "job_already_taken",
    });
  });
});

describe("POST /dispatch/jobs/{id}/complete", () => {
  const body = { reason, workSummary: WORK_SUMMARY };

  it("marks a working job done", async () => {
    const { job } = await createWorkingJob();

    const response = await postJobAction(job, "complete", body);

    expect(response.body).toMatchObject({
      status: "done",
      workSummary: WORK_SUMMARY,
    });
  });

  it("appears in the history once, under the dispatcher's name, when repeated", async () => {
    const { job } = await createWorkingJob();
    await postJobAction(job, "complete", body);

    const response = await postJobAction(job, "complete", body);

    expect(
      response.body.history.filter((event) => event.type === "done"),
    ).toMatchObject([{ actorName: "Morgan Hale", note: reason }]);
  });

  it("refuses a job whose work has not started", async () => {
    const { job } = await createEnRouteJob();

    const response = await postJobAction(job, "complete", body);

    expect(response.body).toMatchObject({ status: 409, code: "job_en_route" });
  });
});

describe("POST /dispatch/jobs/{id}/close", () => {
  it.each([
    ["posted", createPostedBudgetJob],
    ["en_route", createEnRouteJob],
    ["done", createDoneJob],
  ])("cancels a job that is %s", async (_status, createJob) => {
    const { job } = await createJob();

    const response = await postJobAction(job, "close", { reason });

    expect(response.body).toMatchObject({
      status: "cancelled",
      cancelledBy: "dispatcher",
      cancelReason: reason,
    });
  });

  it("refuses a paid job", async () => {
    const { job } = await createPaidJob();

    const response = await postJobAction(job, "close", { reason });

    expect(response.body).toMatchObject({ status: 409, code: "job_paid" });
  });

  it("refuses a job whose payment is pending", async () => {
    const { job } = await createPendingPayment();

    const response = await postJobAction(job, "close", { reason });

    expect(response.body).toMatchObject({
      status: 409,
      code: "payment_pending",
    });
  });
});

describe("GET /dispatch/audit-events", () => {
  it("lists who acted on what and why, newest first", async () => {
    const { job, mechanic } = await createEnRouteJob();
    await postJobAction(job, "close", { reason });
    await applyDecision(mechanic, "suspend", { reason: "Second no-show." });

    const response = await dispatcher.client.get("/dispatch/audit-events");

    expect(response.body.items).toMatchObject([
      {
        action: "suspend_mechanic",
        mechanicName: "Dana Ortiz",
        job: null,
        reason: "Second no-show.",
      },
      {
        action: "close_job",
        dispatcherId: dispatcher.id,
        job: { tailNumber: "N123AB" },
        reason,
      },
    ]);
  });
});
