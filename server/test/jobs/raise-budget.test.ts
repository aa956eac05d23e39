import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createJobWithStatus,
  createPostedBudgetJob,
  createPostedOpenJob,
  fetchJob,
} from "../factories/jobs.ts";
import {
  createApprovedMechanic,
  createOperator,
  listNotifications,
} from "../factories/users.ts";
import { connectSocket, getSuccessBody } from "../support/clients.ts";
import { clock, waitForIdleQueue } from "../support/test-server.ts";

async function raiseBudget(operator, job, budgetCents) {
  const response = await operator.client
    .patch(`/jobs/${job.id}`)
    .send({ budgetCents });
  await waitForIdleQueue();

  return response;
}

describe("PATCH /jobs/{id}", () => {
  it("raises the budget and the price", async () => {
    const { job, operator } = await createPostedBudgetJob();

    const response = await raiseBudget(operator, job, 95_000);

    expect(response.body).toMatchObject({
      budgetCents: 95_000,
      price: { totalCents: 95_000 },
    });
  });

  it("starts an alert round with the new budget", async () => {
    const mechanic = await createApprovedMechanic();
    const { job, operator } = await createPostedBudgetJob();

    await raiseBudget(operator, job, 95_000);

    expect(await listNotifications(mechanic, "job_alert")).toMatchObject([
      { alertRound: 1, body: expect.stringContaining("$800 budget") },
      { alertRound: 2, body: expect.stringContaining("$950 budget") },
    ]);
  });

  it.each([
    [[800_01], 1],
    [[879_99], 1],
    [[880_00], 2],
    [[840_00, 880_00], 2],
    [[880_00, 967_99], 2],
    [[880_00, 968_00], 3],
  ])(
    "raising $800 to %j cents leaves a mechanic with %i alerts",
    async (budgets, expectedCount) => {
      const mechanic = await createApprovedMechanic();
      const { job, operator } = await createPostedBudgetJob();

      for (const budgetCents of budgets) {
        await raiseBudget(operator, job, budgetCents);
      }

      expect(await listNotifications(mechanic, "job_alert")).toHaveLength(
        expectedCount,
      );
    },
  );

  it("stores a small raise, and keeps the budget from which mechanics are alerted again", async () => {
    const { job, operator } = await createPostedBudgetJob();

    const response = await raiseBudget(operator, job, 810_00);

    expect(response.body).toMatchObject({
      budgetCents: 810_00,
      nextAlertBudgetCents: 880_00,
    });
  });

  it("counts a mechanic who is alerted in both rounds once", async () => {
    await createApprovedMechanic();
    const { job, operator } = await createPostedBudgetJob();

    await raiseBudget(operator, job, 95_000);

    expect(await fetchJob(operator, job)).toMatchObject({
      alertedMechanicCount: 1,
    });
  });

  it("starts no further round for a repeated request", async () => {
    const mechanic = await createApprovedMechanic();
    const { job, operator } = await createPostedBudgetJob();
    await raiseBudget(operator, job, 95_000);

    const response = await raiseBudget(operator, job, 95_000);

    expect(response.status).toBe(200);
    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(2);
  });

  it("emits job:status to an off-duty mechanic who opened the job", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic({ onDuty: false });
    await getSuccessBody(mechanic.client.post(`/jobs/${job.id}/view`));
    const connection = await connectSocket(mechanic);

    await raiseBudget(operator, job, 95_000);

    expect(await connection.waitForEvent("job:status")).toMatchObject({
      jobId: job.id,
      status: "posted",
    });
  });

  it.each([
    [799_99, "Enter more than the current $800"],
    [50_000_01, "Enter an amount from $100 to $50,000"],
  ])("rejects %i cents", async (budgetCents, message) => {
    const { job, operator } = await createPostedBudgetJob({
      budgetCents: 800_00,
    });

    const response = await raiseBudget(operator, job, budgetCents);

    expect(response.body.errors).toEqual([{ field: "budgetCents", message }]);
  });

  it.each([
    ["matched", "job_already_taken"],
    ["cancelled", "job_cancelled"],
  ])("rejects a %s job with %s", async (status, code) => {
    const { job, operator } = await createJobWithStatus(status);

    const response = await raiseBudget(operator, job, 95_000);

    expect(response.body).toMatchObject({ status: 409, code });
  });

  it("rejects an expired job", async () => {
    const { job, operator } = await createPostedBudgetJob();
    clock.advanceTime(DAY_MS);

    const response = await raiseBudget(operator, job, 95_000);

    expect(response.body).toMatchObject({ status: 409, code: "job_expired" });
  });

  it("rejects a job that is open for quotes", async () => {
    const { job, operator } = await createPostedOpenJob();

    const response = await raiseBudget(operator, job, 95_000);

    expect(response.body).toMatchObject({
      status: 409,
      code: "wrong_hiring_mode",
    });
  });

  it("responds to another operator with 404", async () => {
    const { job } = await createPostedBudgetJob();

    const response = await raiseBudget(await createOperator(), job, 95_000);

    expect(response.status).toBe(404);
  });
});
