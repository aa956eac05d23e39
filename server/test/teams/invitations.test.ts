import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/utils/time.ts";
import { addAircraft } from "../factories/aircraft.ts";
import { createPostedBudgetJob } from "../factories/jobs.ts";
import {
  createMember,
  createSentInvitation,
  createTeam,
  fetchAccount,
  inviteUser,
  listReceivedInvitations,
  patchMember,
  postInvitation,
  postInvitationAcceptance,
} from "../factories/teams.ts";
import {
  createApprovedMechanic,
  createEmailAddress,
  createOperator,
  createUser,
  listNotifications,
} from "../factories/users.ts";
import { findStoredValues } from "../support/database-dump.ts";
import {
  clock,
  inbox,
  useDelivery,
  useProductionRateLimits,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

async function addCrewMembers(operator, memberCount) {
  for (let index = 0; index < memberCount; index++) {
    await createMember(operator, "crew");
  }
}

describe("inviting", () => {
  it("emails the address, with the team's name as a quotation", async () => {
    const { invitee } = await createSentInvitation();
    await waitForIdleQueue();

    const [email] = inbox.listEmails(invitee.email);

    expect(email.subject).toBe("You are invited to a team on Rampside");
    expect(email.text).toContain("> Team: Front Range Charter");
  });

  it("sends one email for a repeated request", async () => {
    const { operator, invitee, invitation } = await createSentInvitation();

    const repeatedInvitation = await inviteUser(operator, invitee);
    await waitForIdleQueue();

    expect(repeatedInvitation).toEqual(invitation);
    expect(inbox.listEmails(invitee.email)).toHaveLength(1);
  });

  it("replaces the role of an open invitation", async () => {
    const { operator, invitee } = await createSentInvitation();

    await inviteUser(operator, invitee, "billing");

    expect((await fetchAccount(operator)).invitations).toMatchObject([
      { teamRole: "billing" },
    ]);
  });

  it("reaches an address that was typed in capitals with spaces", async () => {
    const invitee = await createUser();

    await postInvitation(
      await createOperator(),
      ` ${invitee.email.toUpperCase()} `,
    ).expect(201);

    expect(await listReceivedInvitations(invitee)).toMatchObject([
      { accountName: "Front Range Charter", teamRole: "crew", refusal: null },
    ]);
  });

  it("refuses a member's address", async () => {
    const { manager, crew } = await createTeam();

    const response = await postInvitation(manager, crew.email).expect(400);

    expect(response.body.title).toBe("This person is already in your team");
  });

  it("refuses the account's 21st invitation of a day, from any manager", async () => {
    const { founder, manager } = await createTeam();
    useProductionRateLimits();
    for (let index = 0; index < 20; index++) {
      await postInvitation(founder, createEmailAddress()).expect(201);
    }

    const response = await postInvitation(manager, createEmailAddress());

    expect(response.status).toBe(429);
  });

  it("refuses when the team has 50 members", async () => {
    const operator = await createOperator();
    await addCrewMembers(operator, 49);

    const response = await postInvitation(operator, createEmailAddress());

    expect(response.body).toMatchObject({ status: 409, code: "team_full" });
  });

  it("shows invitations to managers only", async () => {
    const { manager, crew } = await createTeam();
    await postInvitation(manager, createEmailAddress()).expect(201);

    expect((await fetchAccount(crew)).invitations).toEqual([]);
  });
});

describe("accepting", () => {
  it("makes a new user an operator with the invited role", async () => {
    const { operator, invitee, invitation } = await createSentInvitation();

    const response = await postInvitationAcceptance(invitee, invitation);

    expect(response.body).toMatchObject({
      role: "operator",
      displayName: "Lee Park",
      accountId: operator.accountId,
      teamRole: "crew",
      permissions: ["request_work", "chat"],
      hasTeam: true,
    });
  });

  it("tells the managers once, also when it is repeated", async () => {
    const { operator, invitee, invitation } = await createSentInvitation();

    await postInvitationAcceptance(invitee, invitation).expect(200);
    await postInvitationAcceptance(invitee, invitation).expect(200);

    expect(await listNotifications(operator, "team_changed")).toMatchObject([
      { body: "Lee Park joined your team as crew." },
    ]);
  });

  it("requires a name from a new user", async () => {
    const { invitee, invitation } = await createSentInvitation();

    const response = await invitee.client.post(
      `/invitations/${invitation.id}/accept`,
    );

    expect(response.body.errors).toEqual([
      { field: "displayName", message: "Enter a name" },
    ]);
  });

  it.each([
    [7 * DAY_MS - 60_000, 200],
    [7 * DAY_MS, 404],
  ])("after %d ms responds with %d", async (ageMs, expectedStatus) => {
    const { invitee, invitation } = await createSentInvitation();
    clock.advanceTime(ageMs);

    const response = await postInvitationAcceptance(invitee, invitation);

    expect(response.status).toBe(expectedStatus);
  });

  it("fails once the invitation is revoked", async () => {
    const { operator, invitee, invitation } = await createSentInvitation();
    await operator.client
      .delete(`/account/invitations/${invitation.id}`)
      .expect(204);

    const response = await postInvitationAcceptance(invitee, invitation);

    expect(response.status).toBe(404);
  });

  it("fails once its sender is no longer a manager", async () => {
    const { founder, manager } = await createTeam();
    const invitee = await createUser();
    const invitation = await inviteUser(manager, invitee, "manager");
    await patchMember(founder, manager, "crew").expect(200);

    const response = await postInvitationAcceptance(invitee, invitation);

    expect(response.status).toBe(404);
  });

  it("erases the empty account of an operator who joins", async () => {
    const invitee = await createOperator();
    await addAircraft(invitee, { tailNumber: "N77JOIN" });
    const invitation = await inviteUser(await createOperator(), invitee);

    await postInvitationAcceptance(invitee, invitation).expect(200);

    expect(await findStoredValues(["N77JOIN"])).toEqual({});
  });

  it.each([
    ["not_an_operator", () => createApprovedMechanic()],
    ["account_has_jobs", async () => (await createPostedBudgetJob()).operator],
    ["already_in_team", async () => (await createTeam()).crew],
  ])("refuses with %s, as the list foretold", async (code, createInvitee) => {
    const invitee = await createInvitee();
    const invitation = await inviteUser(await createOperator(), invitee);

    const response = await postInvitationAcceptance(invitee, invitation);

    expect(response.body).toMatchObject({ status: 409, code });
    expect(await listReceivedInvitations(invitee)).toMatchObject([
      { refusal: response.body.title },
    ]);
  });

  it("admits one of two people to the 50th membership", async () => {
    const operator = await createOperator();
    await addCrewMembers(operator, 48);
    const invitees = [await createUser(), await createUser()];
    const invitations = await Promise.all(
      invitees.map((invitee) => inviteUser(operator, invitee)),
    );

    const responses = await Promise.all(
      invitees.map((invitee, index) =>
        postInvitationAcceptance(invitee, invitations[index]),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

it("removes a declined invitation from the manager's list", async () => {
  const { operator, invitee, invitation } = await createSentInvitation();

  await invitee.client
    .post(`/invitations/${invitation.id}/decline`)
    .expect(204);

  expect((await fetchAccount(operator)).invitations).toEqual([]);
});
