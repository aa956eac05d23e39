import { beforeEach, describe, expect, it } from "vitest";
import { inviteMechanic, postInvitation } from "../factories/dispatch.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  declineJob,
  fetchJob,
  postAcceptance,
} from "../factories/jobs.ts";
import { registerPushToken } from "../factories/notifications.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createDistantMechanic,
  listNotifications,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { inbox, pushSender, useDelivery } from "../support/test-server.ts";

useDelivery();

let dispatcher;
beforeEach(async () => {
  dispatcher = await createDispatcher();
});

describe("POST /dispatch/jobs/{id}/invitations", () => {
  it("lets a mechanic outside their radius accept the job", async () => {
    const mechanic = await createDistantMechanic();
    const { job } = await createPostedBudgetJob();

    await inviteMechanic(dispatcher, job, mechanic);

    expect((await postAcceptance(mechanic, job)).status).toBe(200);
  });

  it("adds only that job to the mechanic's nearby list", async () => {
    const mechanic = await createApprovedMechanic({ baseAirport: "KCPR" });
    const { job } = await createPostedBudgetJob();
    await createPostedBudgetJob();

    await inviteMechanic(dispatcher, job, mechanic);

    const { items } = await getSuccessBody(
      mechanic.client.get("/mechanic/nearby-jobs"),
    );
    expect(items).toMatchObject([{ id: job.id }]);
  });

  it("alerts the mechanic once when repeated", async () => {
    const mechanic = await createDistantMechanic();
    const token = await registerPushToken(mechanic);
    const { job } = await createPostedBudgetJob();

    await inviteMechanic(dispatcher, job, mechanic);
    await inviteMechanic(dispatcher, job, mechanic);

    expect(pushSender.listPushes(token)).toMatchObject([
      { title: expect.stringContaining("Dispatch invites you") },
    ]);
  });

  it("reaches an off-duty mechanic's inbox with no push or email", async () => {
    const mechanic = await createDistantMechanic({ onDuty: false });
    const token = await registerPushToken(mechanic);
    const { job } = await createPostedBudgetJob();

    await inviteMechanic(dispatcher, job, mechanic);

    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(1);
    expect(pushSender.listPushes(token)).toEqual([]);
    expect(inbox.listEmails(mechanic.email)).toEqual([]);
  });

  it("shows the job again to a mechanic who declined it", async () => {
    const mechanic = await createApprovedMechanic();
    const { job } = await createPostedBudgetJob();
    await declineJob(mechanic, job);

    await inviteMechanic(dispatcher, job, mechanic);

    expect(await fetchJob(mechanic, job)).toMatchObject({ id: job.id });
  });

  it("names the mechanic in the job's history", async () => {
    const { job } = await createPostedBudgetJob();

    await inviteMechanic(dispatcher, job, await createDistantMechanic());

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
