import { describe, expect, it, vi } from "vitest";
import { enqueueTasks } from "../../src/services/tasks/enqueue-tasks.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createJobWithStatus,
  createPostedBudgetJob,
  fetchJob,
} from "../factories/jobs.ts";
import {
  createApprovedMechanic,
  listNotifications,
  updateMechanicProfile,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { runRetries } from "../support/run-retries.ts";
import {
  clock,
  context,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

async function runMissedAlertsTask(mechanic) {
  await enqueueTasks(context.db, "send_missed_alerts", [
    { mechanicId: mechanic.id },
  ]);
  await waitForIdleQueue();
}

describe("send_missed_alerts", () => {
  it("alerts the mechanic to each posted job, oldest first", async () => {
    const { job: firstJob } = await createPostedBudgetJob();
    const { job: secondJob } = await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();

    await runMissedAlertsTask(mechanic);

    expect(await listNotifications(mechanic, "job_alert")).toMatchObject([
      { jobId: firstJob.id },
      { jobId: secondJob.id },
    ]);
  });

  it("adds the mechanic to alertedMechanicCount", async () => {
    await createApprovedMechanic();
    const { job, operator } = await createPostedBudgetJob();

    await runMissedAlertsTask(await createApprovedMechanic());

    expect(await fetchJob(operator, job)).toMatchObject({
      alertedMechanicCount: 2,
    });
  });

  it("repeats an update of alertedMechanicCount that failed after the alert was stored", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();
    await context.pool.query(
      "alter table jobs add constraint no_alerts check (alerted_mechanic_count = 0)",
    );
    await runMissedAlertsTask(mechanic);
    await context.pool.query("alter table jobs drop constraint no_alerts");

    await runRetries();

    expect(await fetchJob(operator, job)).toMatchObject({
      alertedMechanicCount: 1,
    });
  });

  it("emits nothing for a round that the mechanic has received", async () => {
    const mechanic = await createApprovedMechanic();
    await createPostedBudgetJob();
    const emitToUsers = vi.spyOn(context.emitter, "emitToUsers");

    await runMissedAlertsTask(mechanic);

    expect(emitToUsers).not.toHaveBeenCalled();
  });

  it("sends a round that started while the mechanic was off duty", async () => {
    const mechanic = await createApprovedMechanic();
    const { job, operator } = await createPostedBudgetJob();
    await updateMechanicProfile(mechanic, { onDuty: false });
    await getSuccessBody(
      operator.client.patch(`/jobs/${job.id}`).send({ budgetCents: 95_000 }),
    );
    await waitForIdleQueue();
    await updateMechanicProfile(mechanic, { onDuty: true });

    await runMissedAlertsTask(mechanic);

    expect(await listNotifications(mechanic, "job_alert")).toMatchObject([
      { alertRound: 1 },
      { alertRound: 2 },
    ]);
  });

  it.each([
    ["is off duty again", { onDuty: false }, {}],
    ["is out of range", { radiusNm: 10 }, {}],
    [
      "lacks a required qualification",
      {},
      { requiredQualifications: ["drug_testing_program"] },
    ],
  ])(
    "skips a mechanic who %s",
    async (_description, profileValues, jobValues) => {
      await createPostedBudgetJob(jobValues);
      const mechanic = await createApprovedMechanic(profileValues);

      await runMissedAlertsTask(mechanic);

      expect(await listNotifications(mechanic, "job_alert")).toEqual([]);
    },
  );

  it.each(["matched", "cancelled"])("skips a %s job", async (status) => {
    await createJobWithStatus(status);
    const mechanic = await createApprovedMechanic();

    await runMissedAlertsTask(mechanic);

    expect(await listNotifications(mechanic, "job_alert")).toEqual([]);
  });

  it("skips an expired job", async () => {
    await createPostedBudgetJob();
    const mechanic = await createApprovedMechanic();
    clock.advanceTime(DAY_MS);

    await runMissedAlertsTask(mechanic);

    expect(await listNotifications(mechanic, "job_alert")).toEqual([]);
  });
});
