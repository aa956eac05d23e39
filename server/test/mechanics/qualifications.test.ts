import { describe, expect, it } from "vitest";
import {
  applyDecision,
  createPendingApplicant,
  patchProfile,
  postDecision,
} from "../factories/applications.ts";
import { createPostedBudgetJob, postAcceptance } from "../factories/jobs.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  listNotifications,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { waitForIdleQueue } from "../support/test-server.ts";

const qualifications = ["drug_testing_program"];

async function createMechanicWithPendingQualification() {
  const mechanic = await createApprovedMechanic();
  await getSuccessBody(patchProfile(mechanic, { qualifications }));
  return mechanic;
}

describe("qualifications in an application", () => {
  it("are approved with it", async () => {
    const mechanic = await createPendingApplicant({ qualifications });

    const result = await applyDecision(mechanic, "approve");

    expect(result.approvedQualifications).toEqual(qualifications);
  });

  it("can be approved in part", async () => {
    const mechanic = await createPendingApplicant({
      qualifications: ["drug_testing_program", "inspection_authorization"],
    });

    const result = await applyDecision(mechanic, "approve", { qualifications });

    expect(result).toMatchObject({
      approvedQualifications: qualifications,
      pendingQualifications: [],
    });
  });
});

describe("a qualification declared later", () => {
  it("leaves the mechanic approved and on duty", async () => {
    const mechanic = await createApprovedMechanic();

    const response = await patchProfile(mechanic, { qualifications });

    expect(response.body).toMatchObject({
      status: "approved",
      onDuty: true,
      pendingQualifications: qualifications,
    });
  });

  it("notifies dispatchers", async () => {
    const dispatcher = await createDispatcher();

    await createMechanicWithPendingQualification();

    expect(
      await listNotifications(dispatcher, "new_application"),
    ).toMatchObject([{ title: "New qualification" }]);
  });

  it("counts only once it is approved", async () => {
    const mechanic = await createMechanicWithPendingQualification();
    const { job } = await createPostedBudgetJob({
      requiredQualifications: qualifications,
    });

    const responseBefore = await postAcceptance(mechanic, job);
    await applyDecision(mechanic, "approve");
    const responseAfter = await postAcceptance(mechanic, job);

    expect([responseBefore.status, responseAfter.status]).toEqual([404, 200]);
  });

  it("alerts the mechanic to the posted jobs that require it when it is approved", async () => {
    const mechanic = await createMechanicWithPendingQualification();
    const { job } = await createPostedBudgetJob({
      requiredQualifications: qualifications,
    });

    await applyDecision(mechanic, "approve");
    await waitForIdleQueue();

    expect(await listNotifications(mechanic, "job_alert")).toMatchObject([
      { jobId: job.id },
    ]);
  });

  it("can be rejected without rejecting the mechanic", async () => {
    const mechanic = await createMechanicWithPendingQualification();

    const result = await applyDecision(mechanic, "reject");

    expect(result).toMatchObject({
      status: "approved",
      onDuty: true,
      qualifications: [],
    });
  });

  it("records one decision when its rejection is repeated", async () => {
    const mechanic = await createMechanicWithPendingQualification();
    await applyDecision(mechanic, "reject");

    const result = await applyDecision(mechanic, "reject");

    expect(result.decisions).toMatchObject([
      { action: "reject_qualifications" },
    ]);
  });

  it("cannot be decided by an approval that selects nothing", async () => {
    const mechanic = await createMechanicWithPendingQualification();

    const response = await postDecision(
      await createDispatcher(),
      mechanic,
      "approve",
      { qualifications: [] },
    );

    expect(response.body.errors).toMatchObject([{ field: "qualifications" }]);
  });

  it("needs a new approval after the mechanic has removed it", async () => {
    const mechanic = await createMechanicWithPendingQualification();
    await applyDecision(mechanic, "approve");
    await patchProfile(mechanic, { qualifications: [] });

    const response = await patchProfile(mechanic, { qualifications });

    expect(response.body.approvedQualifications).toEqual([]);
  });
});
