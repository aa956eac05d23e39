import { beforeEach, describe, expect, it } from "vitest";
import { inviteMechanic, listCandidates } from "../factories/dispatch.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  declineJob,
} from "../factories/jobs.ts";
import { createReplacementJob } from "../factories/replacements.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createDistantMechanic,
  createMechanicWithStatus,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { waitForIdleQueue } from "../support/test-server.ts";

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

async function repeatAlert(job) {
  const { alertResult } = await getSuccessBody(
    dispatcher.client.post(`/dispatch/jobs/${job.id}/alert-again`),
  );
  await waitForIdleQueue();
  return alertResult;
}

describe("GET /dispatch/jobs/{id}/candidates", () => {
  it("lists mechanics off duty and outside their radius, nearest first", async () => {
    await createDistantMechanic();
    await createApprovedMechanic({ onDuty: false });
    const { job } = await createPostedBudgetJob();

    expect(await listCandidates(dispatcher, job)).toMatchObject([
      {
        baseAirportCode: "KAPA",
        onDuty: false,
        isWithinRadius: true,
        state: null,
        canInvite: true,
      },
      {
        baseAirportCode: "KGJT",
        onDuty: true,
        isWithinRadius: false,
        state: null,
        canInvite: true,
      },
    ]);
  });

  it.each([
    [
      "is 340 nm away",
      () => createApprovedMechanic({ baseAirport: "KSLC" }),
      {},
    ],
    ["is suspended", () => createMechanicWithStatus("suspended"), {}],
    [
      "lacks a qualification",
      () => createApprovedMechanic(),
      { requiredQualifications: ["inspection_authorization"] },
    ],
  ])("omits a mechanic who %s", async (_title, createMechanic, jobValues) => {
    await createMechanic();
    const { job } = await createPostedBudgetJob(jobValues);

    expect(await listCandidates(dispatcher, job)).toEqual([]);
  });

  it("omits the mechanic who left the job", async () => {
    const { job } = await createReplacementJob();

    expect(await listCandidates(dispatcher, job)).toEqual([]);
  });

  it.each([
    ["alerted", () => {}],
    ["viewed", (mechanic, job) => mechanic.client.post(`/jobs/${job.id}/view`)],
    ["declined", declineJob],
    ["busy", (mechanic) => createMatchedBudgetJob({ mechanic })],
  ])("reports the state %s", async (expectedState, act) => {
    const mechanic = await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();

    await act(mechanic, job);

    expect(await listCandidates(dispatcher, job)).toMatchObject([
      { state: expectedState },
    ]);
  });
});

describe("the result of Alert again", () => {
  it("counts the mechanics in range and the invited ones", async () => {
    await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();
    await inviteMechanic(dispatcher, job, await createDistantMechanic());

    expect(await repeatAlert(job)).toEqual({
      isSent: true,
      mechanicCount: 2,
      unreachedReason: null,
    });
  });

  it("says that a repeat within a minute sent nothing", async () => {
    const { job } = await createPostedBudgetJob();
    await repeatAlert(job);

    expect(await repeatAlert(job)).toMatchObject({ isSent: false });
  });

  it.each([
    ["no_candidates", () => {}],
    ["outside_radius", () => createDistantMechanic()],
    ["off_duty", () => createApprovedMechanic({ onDuty: false })],
    [
      "declined",
      async (job) => declineJob(await createApprovedMechanic(), job),
    ],
  ])(
    "gives the reason %s when it reaches nobody",
    async (expectedReason, arrange) => {
      const { job } = await createPostedBudgetJob();
      await arrange(job);

      expect(await repeatAlert(job)).toMatchObject({
        mechanicCount: 0,
        unreachedReason: expectedReason,
      });
    },
  );
});
