import { describe, expect, it } from "vitest";
import { postIncidentReport } from "../factories/incident-reports.ts";
import {
  createMatchedBudgetJob,
  createPostedOpenJob,
  fetchJob,
  postCancellation,
} from "../factories/jobs.ts";
import { postMessage } from "../factories/messages.ts";
import { fetchNotificationPage } from "../factories/notifications.ts";
import { uploadPhoto } from "../factories/photos.ts";
import {
  createMember,
  createTeam,
  deleteMember,
  fetchAccount,
  patchMember,
  putOnSiteMember,
} from "../factories/teams.ts";
import {
  createDispatcher,
  createOperator,
  listNotifications,
} from "../factories/users.ts";
import { connectSocket, getSuccessBody } from "../support/clients.ts";

describe("the last manager", () => {
  it.each([
    ["take another role", (manager) => patchMember(manager, manager, "crew")],
    ["leave", (manager) => deleteMember(manager, manager)],
    ["delete their account", (manager) => manager.client.delete("/me")],
  ])("cannot %s", async (_name, sendRequest) => {
    const manager = await createOperator();
    await createMember(manager, "crew");

    const response = await sendRequest(manager);

    expect(response.body).toMatchObject({ status: 409, code: "last_manager" });
  });

  it.each([
    ["demote", (manager, member) => patchMember(manager, member, "crew")],
    ["remove", deleteMember],
  ])("remains when two managers %s each other", async (_name, sendRequest) => {
    const { founder, manager, crew } = await createTeam();

    await Promise.all([
      sendRequest(founder, manager),
      sendRequest(manager, founder),
    ]);

    const { members } = await fetchAccount(crew);
    expect(
      members.filter(({ teamRole }) => teamRole === "manager"),
    ).toHaveLength(1);
  });

  it("is warned by the deletion preview", async () => {
    const manager = await createOperator();
    await createMember(manager, "crew");

    const preview = await getSuccessBody(
      manager.client.get("/me/deletion-preview"),
    );

    expect(preview.blockers).toMatchObject([{ code: "last_manager" }]);
  });
});

describe("a removed member", () => {
  it("manages a new account, also as the former founder", async () => {
    const { founder, manager } = await createTeam();

    await deleteMember(manager, founder).expect(204);

    const account = await fetchAccount(founder);
    expect(account.id).not.toBe(manager.accountId);
    expect(account.members).toMatchObject([
      { userId: founder.id, teamRole: "manager" },
    ]);
  });

  it("gets account:changed on an open socket", async () => {
    const { manager, crew } = await createTeam();
    const { waitForEvent } = await connectSocket(crew);

    await deleteMember(manager, crew).expect(204);

    await expect(waitForEvent("account:changed")).resolves.toEqual({});
  });

  it("loses the notifications about the account's jobs", async () => {
    const { founder, manager } = await createTeam();
    await createMatchedBudgetJob({ operator: manager });

    await deleteMember(founder, manager).expect(204);

    expect((await fetchNotificationPage(manager)).items).toMatchObject([
      { title: "You were removed from your team" },
    ]);
  });

  it("is not told dispatch's answer to their report", async () => {
    const { founder, manager } = await createTeam();
    const { job } = await createMatchedBudgetJob({ operator: manager });
    const report = await getSuccessBody(postIncidentReport(manager, job));
    await deleteMember(founder, manager).expect(204);
    const dispatcher = await createDispatcher();

    await dispatcher.client
      .post(`/incident-reports/${report.id}/replies`)
      .send({ clientId: "reply-1", text: "We are calling the mechanic." })
      .expect(201);

    expect(await listNotifications(manager, "incident_reply")).toEqual([]);
  });

  it("is replaced by a manager as the mechanic's contact", async () => {
    const { manager, crew } = await createTeam();
    const { job, mechanic } = await createMatchedBudgetJob({
      operator: manager,
    });
    await putOnSiteMember(manager, job, crew).expect(200);

    await deleteMember(manager, crew).expect(204);

    expect((await fetchJob(mechanic, job)).contactPhone).toBe("3035550100");
  });

  it("does not affect the former account by deleting their own", async () => {
    const { founder, manager } = await createTeam();
    const { job } = await createPostedOpenJob({ operator: founder });
    await postCancellation(manager, job, "Fixed on the ramp").expect(200);
    await deleteMember(manager, founder).expect(204);

    await founder.client.delete("/me").expect(204);

    expect((await fetchJob(manager, job)).cancelReason).toBe(
      "Fixed on the ramp",
    );
  });
});

it("lets crew leave", async () => {
  const { manager, crew } = await createTeam();

  await deleteMember(crew, crew).expect(204);

  expect((await fetchAccount(manager)).members).toHaveLength(3);
});

describe("a new role", () => {
  it("applies to the session's next request", async () => {
    const { founder, manager } = await createTeam();
    const { job } = await createMatchedBudgetJob({ operator: manager });

    await patchMember(founder, manager, "billing").expect(200);

    expect((await postMessage(manager, job)).status).toBe(403);
  });

  it("removes the chat notifications of a billing member", async () => {
    const { founder, manager } = await createTeam();
    const { job, mechanic } = await createMatchedBudgetJob({
      operator: manager,
    });
    await getSuccessBody(postMessage(mechanic, job));

    await patchMember(founder, manager, "billing").expect(200);

    expect(await listNotifications(manager, "message")).toEqual([]);
  });
});

describe("deleting one member", () => {
  it("keeps the founder's job in progress, with its chat open", async () => {
    const { founder, manager } = await createTeam();
    const { job } = await createMatchedBudgetJob({
      operator: founder,
      accessNote: "Hangar 4",
    });

    await founder.client.delete("/me").expect(204);

    expect(await fetchJob(manager, job)).toMatchObject({
      status: "matched",
      accessNote: "Hangar 4",
      operatorName: "Alex Reed",
      allowedActions: expect.arrayContaining(["send_message"]),
    });
  });

  it("keeps their posted job and its photos", async () => {
    const { manager, crew } = await createTeam();
    const photoKey = await uploadPhoto(crew);
    const { job } = await createPostedOpenJob({
      operator: crew,
      photoKeys: [photoKey],
    });

    await crew.client.delete("/me").expect(204);

    expect((await fetchJob(manager, job)).status).toBe("posted");
    await manager.client.get(`/photos/${photoKey}`).expect(200);
  });

  it("erases the number that they gave for a job", async () => {
    const { manager, crew } = await createTeam();
    const { job } = await createPostedOpenJob({
      operator: crew,
      contactPhone: "3035550177",
    });

    await crew.client.delete("/me").expect(204);

    expect((await fetchJob(manager, job)).contactPhone).toBe("3035550100");
  });

  it("keeps the company details and the other members", async () => {
    const { founder, manager } = await createTeam();
    await founder.client.patch("/account").send({ companyName: "Peak Air" });

    await founder.client.delete("/me").expect(204);

    const account = await fetchAccount(manager);
    expect(account.companyName).toBe("Peak Air");
    expect(account.members).toHaveLength(3);
  });
});
