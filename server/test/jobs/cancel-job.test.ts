import { describe, expect, it } from "vitest";
import { createJobWithPendingChange } from "../factories/change-requests.ts";
import {
  createCancelledJob,
  createJobWithStatus,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  postCancellation,
  postStatus,
} from "../factories/jobs.ts";
import { createQuotedJob, listQuotes } from "../factories/quotes.ts";
import {
  createApprovedMechanic,
  createOperator,
  listNotifications,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";

describe("POST /jobs/{id}/cancel", () => {
  it.each(["posted", "matched"])(
    "lets the operator cancel a %s job without a reason",
    async (status) => {
      const { job, operator } = await createJobWithStatus(status);

      const response = await postCancellation(operator, job);

      expect(response.body).toMatchObject({
        status: "cancelled",
        cancelledBy: "operator",
        cancelReason: null,
      });
    },
  );

  it("lets the mechanic cancel a matched job with a reason", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    const response = await postCancellation(mechanic, job, "Truck broke down");

    expect(response.body).toMatchObject({
      status: "cancelled",
      cancelledBy: "mechanic",
      cancelReason: "Truck broke down",
    });
  });

  it("requires a reason from the mechanic", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    const response = await postCancellation(mechanic, job);

    expect(response.body.errors).toEqual([
      { field: "reason", message: "Give a reason" },
    ]);
  });

  it.each([
    ["operator", "en_route"],
    ["operator", "working"],
    ["operator", "done"],
    ["mechanic", "en_route"],
  ])("rejects the %s once the job is %s", async (role, status) => {
    const { job, ...parties } = await createJobWithStatus(status);

    const response = await postCancellation(
      parties[role],
      job,
      "Plans changed",
    );

    expect(response.body).toMatchObject({ status: 409, code: `job_${status}` });
  });

  it.each([
    ["another operator", createOperator],
    ["an unassigned mechanic", createApprovedMechanic],
  ])("responds to %s with 404", async (_description, createCaller) => {
    const { job } = await createPostedBudgetJob();

    const response = await postCancellation(
      await createCaller(),
      job,
      "Plans changed",
    );

    expect(response.status).toBe(404);
  });

  it("changes nothing when it is repeated", async () => {
    const { job, operator } = await createCancelledJob();

    const response = await postCancellation(operator, job, "Plans changed");

    expect(response.body).toEqual(job);
  });

  it("has one winner when it races with en_route", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();

    const responses = await Promise.all([
      postCancellation(operator, job),
      postStatus(mechanic, job, { status: "en_route" }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  it("marks offered quotes lost", async () => {
    const { job, operator, mechanic } = await createQuotedJob();

    await postCancellation(operator, job);

    expect(await listQuotes(mechanic, job)).toMatchObject([{ status: "lost" }]);
  });

  it("lapses a pending change request", async () => {
    const { job, operator } = await createJobWithPendingChange();

    await postCancellation(operator, job);

    const response = await operator.client.get(
      `/jobs/${job.id}/change-requests`,
    );
    expect(response.body.items).toMatchObject([{ status: "lapsed" }]);
  });

  it("notifies only the other party", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();

    await postCancellation(operator, job, "It started after all");

    expect(await listNotifications(mechanic, "job_cancelled")).toMatchObject([
      { body: "The operator cancelled this job: It started after all" },
    ]);
    expect(await listNotifications(operator, "job_cancelled")).toEqual([]);
  });

  it("emits job:status to the alerted mechanics", async () => {
    const connection = await connectSocket(await createApprovedMechanic());

    const { job } = await createCancelledJob();

    expect(await connection.waitForEvent("job:status")).toMatchObject({
      jobId: job.id,
      status: "cancelled",
    });
  });
});
