import { describe, expect, it, onTestFinished } from "vitest";
import { sendJobAlerts } from "../../src/modules/alerts/send-job-alerts.ts";
import { jobs } from "../../src/db/schema/jobs.ts";
import { startServer } from "../../src/start-server.ts";
import {
  createCancelledJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  fetchJob,
} from "../factories/jobs.ts";
import { registerPushToken } from "../factories/notifications.ts";
import {
  createApprovedMechanic,
  listNotifications,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import {
  config,
  context,
  pushSender,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

describe("targeting", () => {
  it.each([
    [{ baseAirport: "KAPA", radiusNm: 50 }, 1],
    [{ baseAirport: "KDEN", radiusNm: 10 }, 1],
    [{ baseAirport: "KCOS", radiusNm: 64 }, 1],
    [{ baseAirport: "KCOS", radiusNm: 63 }, 0],
    [{ baseAirport: "KSAF", radiusNm: 300 }, 1],
    [{ onDuty: false }, 0],
    [{ onDuty: false, status: "pending" }, 0],
    [{ onDuty: false, status: "suspended" }, 0],
  ])(
    "sends a mechanic with %j %i alerts for KDEN",
    async (profileValues, expectedCount) => {
      const mechanic = await createApprovedMechanic(profileValues);

      await createPostedBudgetJob({ airportIcao: "KDEN" });

      expect(await listNotifications(mechanic, "job_alert")).toHaveLength(
        expectedCount,
      );
    },
  );

  it("alerts across the 180th meridian", async () => {
    const mechanic = await createApprovedMechanic({
      baseAirport: "NFNL",
      radiusNm: 50,
    });

    await createPostedBudgetJob({ airportIcao: "NFNM" });

    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(1);
  });

  it.each([
    [
      {
        approvedQualifications: [
          "inspection_authorization",
          "drug_testing_program",
        ],
      },
      1,
    ],
    [{ approvedQualifications: ["drug_testing_program"] }, 0],
    [
      {
        declaredQualifications: [
          "inspection_authorization",
          "drug_testing_program",
        ],
      },
      0,
    ],
  ])(
    "sends a mechanic with %j %i alerts when both qualifications are required",
    async (profileValues, expectedCount) => {
      const mechanic = await createApprovedMechanic(profileValues);

      await createPostedBudgetJob({
        requiredQualifications: [
          "drug_testing_program",
          "inspection_authorization",
        ],
      });

      expect(await listNotifications(mechanic, "job_alert")).toHaveLength(
        expectedCount,
      );
    },
  );

  // The ids of 220 rooms exceed PostgreSQL's 8,000-byte NOTIFY payload, so the adapter uses its attachment table.
  it("reaches a socket on another server when there are 220 recipients", async () => {
    const otherServer = await startServer(
      { ...config, workerMode: "paused" },
      { logger: context.logger },
    );
    onTestFinished(() => otherServer.stop());
    const mechanics = await Promise.all(
      Array.from({ length: 220 }, () => createApprovedMechanic()),
    );
    await Promise.all(mechanics.map((mechanic) => registerPushToken(mechanic)));
    const connection = await connectSocket(
      mechanics.at(-1),
      `http://127.0.0.1:${otherServer.port}`,
    );

    const { job, operator } = await createPostedBudgetJob();

    expect(await connection.waitForEvent("notification:new")).toMatchObject({
      jobId: job.id,
    });
    expect(await fetchJob(operator, job)).toMatchObject({
      alertedMechanicCount: 220,
    });
  });
});

describe("content", () => {
  it("leads with the aircraft, the airport and the problem", async () => {
    const connection = await connectSocket(await createApprovedMechanic());

    const { job } = await createPostedBudgetJob({
      aircraftType: "King Air B200",
    });

    expect(await connection.waitForEvent("notification:new")).toEqual({
      type: "job_alert",
      jobId: job.id,
      alertRound: 1,
      urgency: "aog_now",
      title: "King Air B200 N123AB at KDEN",
      body: "Left starter-generator offline on start · AOG now · $800 budget",
    });
  });

  it("is pushed with the id of the job", async () => {
    const pushToken = await registerPushToken(await createApprovedMechanic());

    const { job } = await createPostedOpenJob({ urgency: "today" });

    expect(pushSender.listPushes(pushToken)).toMatchObject([
      {
        title: "N123AB at KDEN",
        body: "Left starter-generator offline on start · Today · Open for quotes",
        data: { type: "job_alert", jobId: job.id },
      },
    ]);
  });
});

describe("send_job_alerts", () => {
  it("reports a completed round when nobody is in range", async () => {
    const { job, operator } = await createPostedBudgetJob();

    expect(await fetchJob(operator, job)).toMatchObject({
      alertedMechanicCount: 0,
      isAlertPending: false,
    });
  });

  it("skips a mechanic who already has the alert of the round", async () => {
    const mechanic = await createApprovedMechanic();
    const pushToken = await registerPushToken(mechanic);
    const { job } = await createPostedBudgetJob();

    await sendJobAlerts(
      context,
      { jobId: job.id, alertRound: 1 },
      { attemptNumber: 1 },
    );
    await waitForIdleQueue();

    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(1);
    expect(pushSender.listPushes(pushToken)).toHaveLength(1);
  });

  it("pushes no second alert on a retry", async () => {
    const pushToken = await registerPushToken(await createApprovedMechanic());
    const { job } = await createPostedBudgetJob();

    await sendJobAlerts(
      context,
      { jobId: job.id, alertRound: 1 },
      { attemptNumber: 2 },
    );
    await waitForIdleQueue();

    expect(pushSender.listPushes(pushToken)).toHaveLength(1);
  });

  it("stores no second alert on a retry", async () => {
    const mechanic = await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();

    await sendJobAlerts(
      context,
      { jobId: job.id, alertRound: 1 },
      { attemptNumber: 2 },
    );

    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(1);
  });

  it("counts a mechanic once on a retry", async () => {
    await createApprovedMechanic();
    const { job, operator } = await createPostedBudgetJob();

    await sendJobAlerts(
      context,
      { jobId: job.id, alertRound: 1 },
      { attemptNumber: 2 },
    );

    expect(await fetchJob(operator, job)).toMatchObject({
      alertedMechanicCount: 1,
    });
  });

  it("counts on a retry the stored alerts of a job that is no longer posted", async () => {
    await createApprovedMechanic();
    const { job, operator } = await createCancelledJob();
    await context.db.update(jobs).set({ alertedMechanicCount: null });

    await sendJobAlerts(
      context,
      { jobId: job.id, alertRound: 1 },
      { attemptNumber: 2 },
    );

    expect(await fetchJob(operator, job)).toMatchObject({
      alertedMechanicCount: 1,
    });
  });

  it("alerts nobody to a job that is no longer posted", async () => {
    const { job } = await createCancelledJob();
    const mechanic = await createApprovedMechanic();

    await sendJobAlerts(
      context,
      { jobId: job.id, alertRound: 1 },
      { attemptNumber: 1 },
    );

    expect(await listNotifications(mechanic, "job_alert")).toEqual([]);
  });
});
