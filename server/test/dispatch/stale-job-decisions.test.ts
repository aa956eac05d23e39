import { describe, expect, it } from "vitest";
import {
  approveChange,
  createJobWithPendingChange,
} from "../factories/change-requests.ts";
import {
  advanceJob,
  createDoneJob,
  createPostedBudgetJob,
  createWorkingJob,
  fetchJob,
  postAcceptance,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/users.ts";

const reason = "Confirmed with the operator by phone.";

function postJobAction(dispatcher, job, action, body) {
  return dispatcher.client
    .post(`/dispatch/jobs/${job.id}/${action}`)
    .send(body);
}

describe("with expectedVersion", () => {
  it("does not close a job whose mechanic has set off since", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();
    await postAcceptance(mechanic, job);
    await advanceJob({ job, operator, mechanic }, "en_route");

    const response = await postJobAction(
      await createDispatcher(),
      job,
      "close",
      { reason, expectedVersion: job.version },
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: "job_changed",
      title: "This job has changed: the mechanic is on the way.",
    });
    expect(await fetchJob(operator, job)).toMatchObject({ status: "en_route" });
  });

  it("does not close a job whose price has changed since", async () => {
    const { job, operator, changeRequest } = await createJobWithPendingChange();
    const { version } = await fetchJob(operator, job);
    await approveChange(operator, changeRequest);

    const response = await postJobAction(
      await createDispatcher(),
      job,
      "close",
      { reason, expectedVersion: version },
    );

    expect(response.body.title).toBe(
      "This job has changed: the operator approved a change request.",
    );
  });

  it("closes a job that mechanics have only been alerted to since", async () => {
    await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();

    const response = await postJobAction(
      await createDispatcher(),
      job,
      "close",
      { reason, expectedVersion: 1 },
    );

    expect(response.body.status).toBe("cancelled");
  });

  it("does not alert again for a budget that has changed since", async () => {
    const { job, operator } = await createPostedBudgetJob();
    await operator.client
      .patch(`/jobs/${job.id}`)
      .send({ budgetCents: 950_00 });

    const response = await postJobAction(
      await createDispatcher(),
      job,
      "alert-again",
      { expectedVersion: job.version },
    );

    expect(response.body).toMatchObject({ status: 409, code: "job_changed" });
  });

  it.each(["close", "complete"])(
    "succeeds when %s is repeated",
    async (action) => {
      const { job } = await createWorkingJob();
      const dispatcher = await createDispatcher();
      const body = {
        reason,
        workSummary: WORK_SUMMARY,
        expectedVersion: job.version,
      };
      await postJobAction(dispatcher, job, action, body);

      expect((await postJobAction(dispatcher, job, action, body)).status).toBe(
        200,
      );
    },
  );
});

describe("a different decision", () => {
  it.each([
    ["close", `Morgan Hale has already closed this job: ${reason}`],
    ["complete", `Morgan Hale has already marked this job done: ${reason}`],
  ])(
    "to %s the job is refused with the first dispatcher's",
    async (action, expectedTitle) => {
      const { job } = await createWorkingJob();
      await postJobAction(await createDispatcher(), job, action, {
        reason,
        workSummary: WORK_SUMMARY,
      });

      const response = await postJobAction(
        await createDispatcher(),
        job,
        action,
        {
          reason: "The mechanic called in.",
          workSummary: "Replaced the starter relay.",
        },
      );

      expect(response.body).toMatchObject({
        status: 409,
        title: expectedTitle,
      });
    },
  );

  it("does not appear to replace the mechanic's own summary", async () => {
    const { job } = await createDoneJob();

    const response = await postJobAction(
      await createDispatcher(),
      job,
      "complete",
      { reason, workSummary: "Replaced the starter relay." },
    );

    expect(response.body).toMatchObject({ status: 409, code: "job_done" });
  });
});
