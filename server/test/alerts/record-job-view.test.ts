import { describe, expect, it } from "vitest";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
} from "../factories/jobs.ts";
import {
  createApprovedMechanic,
  createMechanicWithStatus,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";

function recordView(mechanic, job) {
  return mechanic.client.post(`/jobs/${job.id}/view`);
}

describe("POST /jobs/{id}/view", () => {
  it("counts each mechanic who opens the job", async () => {
    const { job, operator } = await createPostedBudgetJob();

    await recordView(await createApprovedMechanic(), job);
    await recordView(await createApprovedMechanic(), job);

    expect(await fetchJob(operator, job)).toMatchObject({
      viewedMechanicCount: 2,
    });
  });

  it("changes nothing when a mechanic opens the job again", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();
    await recordView(mechanic, job);
    const viewedJob = await fetchJob(operator, job);

    const response = await recordView(mechanic, job);

    expect(response.status).toBe(204);
    expect(await fetchJob(operator, job)).toEqual(viewedJob);
  });

  it("emits job:status to the operator", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const connection = await connectSocket(operator);

    await recordView(await createApprovedMechanic(), job);

    expect(await connection.waitForEvent("job:status")).toMatchObject({
      jobId: job.id,
      status: "posted",
    });
  });

  it("responds to a pending mechanic with 404", async () => {
    const { job } = await createPostedBudgetJob();

    const response = await recordView(
      await createMechanicWithStatus("pending"),
      job,
    );

    expect(response.status).toBe(404);
  });

  it("responds with 409 once the job is taken", async () => {
    const { job } = await createMatchedBudgetJob();

    const response = await recordView(await createApprovedMechanic(), job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "job_already_taken",
    });
  });
});
