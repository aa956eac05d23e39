import { describe, expect, it } from "vitest";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../src/utils/time.ts";
import {
  createDoneJob,
  createJobWithStatus,
  createMatchedBudgetJob,
  createWorkingJob,
  fetchJob,
  postStatus,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import {
  createApprovedMechanic,
  listNotifications,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

describe("POST /jobs/{id}/status", () => {
  it.each([
    ["matched", "en_route", "enRouteAt"],
    ["en_route", "working", "workingAt"],
    ["working", "done", "doneAt"],
  ])(
    "moves a %s job to %s and sets %s",
    async (initialStatus, status, timestampField) => {
      const { job, mechanic } = await createJobWithStatus(initialStatus);

      const response = await postStatus(mechanic, job, {
        status,
        workSummary: WORK_SUMMARY,
      });

      expect(response.body).toMatchObject({
        status,
        version: job.version + 1,
        [timestampField]: expect.any(String),
      });
    },
  );

  it.each([
    ["matched", "working"],
    ["matched", "done"],
    ["en_route", "done"],
  ])("rejects the transition from %s to %s", async (initialStatus, status) => {
    const { job, mechanic } = await createJobWithStatus(initialStatus);

    const response = await postStatus(mechanic, job, {
      status,
      workSummary: WORK_SUMMARY,
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: `job_${initialStatus}`,
    });
  });

  it.each([undefined, "", " \n "])(
    "rejects done with the summary %j",
    async (workSummary) => {
      const { job, mechanic } = await createWorkingJob();

      const response = await postStatus(mechanic, job, {
        status: "done",
        workSummary,
      });

      expect(response.body.errors).toEqual([
        { field: "workSummary", message: "Summary required" },
      ]);
    },
  );

  it.each(["en_route", "working", "done"])(
    "changes nothing when %s is repeated on a done job",
    async (status) => {
      const { job, mechanic } = await createDoneJob();

      const response = await postStatus(mechanic, job, {
        status,
        workSummary: "A different summary.",
      });

      expect(response.body).toEqual(job);
    },
  );

  it.each([
    ["repaired", false],
    ["needs_parts", true],
    ["diagnosis_only", true],
  ])(
    "with the outcome %s, offers a follow-up job: %s",
    async (repairOutcome, isFollowUpExpected) => {
      const { job, operator, mechanic } = await createWorkingJob();

      await postStatus(mechanic, job, {
        status: "done",
        workSummary: WORK_SUMMARY,
        repairOutcome,
      });

      const { allowedActions } = await fetchJob(operator, job);
      expect(allowedActions.includes("post_follow_up")).toBe(
        isFollowUpExpected,
      );
    },
  );

  it("responds to an unassigned mechanic with 404", async () => {
    const { job } = await createMatchedBudgetJob();

    const response = await postStatus(await createApprovedMechanic(), job, {
      status: "en_route",
    });

    expect(response.status).toBe(404);
  });

  it("responds to the operator with 403", async () => {
    const { job, operator } = await createMatchedBudgetJob();

    const response = await postStatus(operator, job, { status: "en_route" });

    expect(response.status).toBe(403);
  });

  it("emits job:status to the operator", async () => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const connection = await connectSocket(operator);

    await postStatus(mechanic, job, { status: "en_route" });

    expect(
      await connection.waitForEvent(
        "job:status",
        ({ version }) => version > job.version,
      ),
    ).toEqual({
      jobId: job.id,
      status: "en_route",
      version: job.version + 1,
    });
  });

  it("notifies the operator of each status", async () => {
    const { operator } = await createDoneJob();

    expect(await listNotifications(operator, "job_status")).toMatchObject([
      { title: "On the way: N123AB at KDEN" },
      { title: "Working: N123AB at KDEN" },
      { title: "Work done: N123AB at KDEN" },
    ]);
  });
});

describe("occurredAt", () => {
  it("is kept for a change that was queued offline", async () => {
    const { job, mechanic } = await createWorkingJob();
    const occurredAt = addMilliseconds(clock.now(), HOUR_MS).toISOString();
    clock.advanceTime(3 * HOUR_MS);

    const response = await postStatus(mechanic, job, {
      status: "done",
      workSummary: WORK_SUMMARY,
      occurredAt,
    });

    expect(response.body.doneAt).toBe(occurredAt);
  });

  it("is never earlier than the previous status", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    const response = await postStatus(mechanic, job, {
      status: "en_route",
      occurredAt: "2020-01-01T00:00:00Z",
    });

    expect(response.body.enRouteAt).toBe(job.matchedAt);
  });

  it("is never in the future", async () => {
    const { job, mechanic } = await createMatchedBudgetJob();

    const response = await postStatus(mechanic, job, {
      status: "en_route",
      occurredAt: addMilliseconds(clock.now(), DAY_MS),
    });

    expect(Date.parse(response.body.enRouteAt)).toBeLessThanOrEqual(
      clock.now().getTime(),
    );
  });
});
