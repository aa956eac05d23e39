import { beforeEach, describe, expect, it } from "vitest";
import { listCandidates, postInvitation } from "../factories/dispatch.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
  postAcceptance,
} from "../factories/jobs.ts";
import { registerPushToken } from "../factories/notifications.ts";
import { createReplacementJob } from "../factories/replacements.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createMechanicWithStatus,
  listNotifications,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { inbox, pushSender, useDelivery, waitForIdleQueue } from "../support/test-server.ts";

useDelivery();

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

/** Based 183 nm from KDEN, with a radius of 50 nm. */
function createDistantMechanic(values) {
  return createApprovedMechanic({ baseAirport: "KGJT", ...values });
}

function declineJob(mechanic, job) {
  return getSuccessBody(
    mechanic.client.post(`/jobs/${job.id}/decline`).send({ reason: "too_far" }),
  );
}

async function inviteMechanic(job, mechanic) {
  await getSuccessBody(postInvitation(dispatcher, job, mechanic));
  await waitForIdleQueue();
}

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

describe("POST /dispatch/jobs/{id}/invitations", () => {
  it("lets a mechanic outside their radius accept the job", async () => {
    const mechanic = await createDistantMechanic();
    const { job } = await createPostedBudgetJob();

    await inviteMechanic(job, mechanic);

    expect((await postAcceptance(mechanic, job)).status).toBe(200);
  });

  it("adds only that job to the mechanic's nearby list", async () => {
    const mechanic = await createApprovedMechanic({ baseAirport: "KCPR" });
    const { job } = await createPostedBudgetJob();
    await createPostedBudgetJob();

    await inviteMechanic(job, mechanic);

    const { items } = await getSuccessBody(
      mechanic.client.get("/mechanic/nearby-jobs"),
    );
    expect(items).toMatchObject([{ id: job.id }]);
  });

  it("alerts the mechanic once when repeated", async () => {
    const mechanic = await createDistantMechanic();
    const token = await registerPushToken(mechanic);
    const { job } = await createPostedBudgetJob();

    await inviteMechanic(job, mechanic);
    await inviteMechanic(job, mechanic);

    expect(pushSender.listPushes(token)).toMatchObject([
      { title: expect.stringContaining("Dispatch invites you") },
    ]);
  });

  it("reaches an off-duty mechanic's inbox with no push or email", async () => {
    const mechanic = await createDistantMechanic({ onDuty: false });
    const token = await registerPushToken(mechanic);
    const { job } = await createPostedBudgetJob();

    await inviteMechanic(job, mechanic);

    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(1);
    expect(pushSender.listPushes(token)).toEqual([]);
    expect(inbox.listEmails(mechanic.email)).toEqual([]);
  });

  it("shows the job again to a mechanic who declined it", async () => {
    const mechanic = await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();
    await declineJob(mechanic, job);

    await inviteMechanic(job, mechanic);

    expect(await fetchJob(mechanic, job)).toMatchObject({ id: job.id });
  });

  it("names the mechanic in the job's history", async () => {
    const { job } = await createPostedBudgetJob();

    await inviteMechanic(job, await createDistantMechanic());

    const { history } = await getSuccessBody(
      dispatcher.client.get(`/dispatch/jobs/${job.id}`),
    );
    expect(history.at(-1)).toMatchObject({
      type: "mechanic_invited",
      note: "Dana Ortiz",
    });
  });

  it("refuses a mechanic who is not a candidate", async () => {
    const mechanic = await createApprovedMechanic({ baseAirport: "KSLC" });
    const { job } = await createPostedBudgetJob();

    const response = await postInvitation(dispatcher, job, mechanic);

    expect(response.body).toMatchObject({
      status: 409,
      code: "mechanic_unavailable",
    });
  });

  it("refuses a matched job", async () => {
    const { job } = await createMatchedBudgetJob();

    const response = await postInvitation(
      dispatcher,
      job,
      await createDistantMechanic(),
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: "job_already_taken",
    });
  });
});

describe("the result of Alert again", () => {
  it("counts the mechanics in range and the invited ones", async () => {
    await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();
    await inviteMechanic(job, await createDistantMechanic());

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
