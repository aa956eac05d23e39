import { describe, expect, it } from "vitest";
import {
  applyDecision,
  createPendingApplicant,
} from "../factories/applications.ts";
import { createWorkingJob, fetchJob, WORK_SUMMARY } from "../factories/jobs.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

describe("a job that dispatch marks done", () => {
  async function createJobCompletedByDispatch() {
    const workingJob = await createWorkingJob();
    const { client } = await createDispatcher();
    await getSuccessBody(
      client
        .post(`/dispatch/jobs/${workingJob.job.id}/complete`)
        .send({ reason: "Phone is dead.", workSummary: WORK_SUMMARY }),
    );
    return workingJob;
  }

  it("notifies the mechanic", async () => {
    const { mechanic } = await createJobCompletedByDispatch();

    expect(await listNotifications(mechanic, "job_status")).toMatchObject([
      { title: "Marked done: N123AB at KDEN" },
    ]);
  });

  it("says that the summary is not the mechanic's", async () => {
    const { mechanic, job } = await createJobCompletedByDispatch();

    expect(await fetchJob(mechanic, job)).toMatchObject({
      isCompletedByDispatch: true,
    });
  });
});

describe("a qualification that an approval refuses", () => {
  function createApplicantWithQualification() {
    return createPendingApplicant({
      qualifications: ["inspection_authorization"],
    });
  }

  it("is named in the notice", async () => {
    const mechanic = await createApplicantWithQualification();

    await applyDecision(mechanic, "approve", { qualifications: [] });

    const [notice] = await listNotifications(mechanic, "verification_result");
    expect(notice.body).toContain("Not approved: Inspection Authorization.");
  });

  it("is named in the audit log", async () => {
    const mechanic = await createApplicantWithQualification();
    await applyDecision(mechanic, "approve", { qualifications: [] });
    const { client } = await createDispatcher();

    const { items } = await getSuccessBody(
      client.get("/dispatch/audit-events"),
    );

    expect(items).toMatchObject([
      { refusedQualifications: ["inspection_authorization"] },
    ]);
  });
});
