import { accountMembers } from "../../src/db/schema/accounts.ts";
import { users } from "../../src/db/schema/users.ts";
import { getUserView } from "../../src/views/users/get-user-view.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";
import { createMatchedBudgetJob } from "./jobs.ts";
import {
  createEmailAddress,
  createOperator,
  createSession,
  createUser,
} from "./users.ts";

const MEMBER_NAMES = {
  manager: "Alex Reed",
  crew: "Kim Osei",
  billing: "Max Vidal",
};

/** Another member of `operator`'s account, whose id differs from the account's. */
export async function createMember(operator, teamRole, values = {}) {
  const [user] = await context.db
    .insert(users)
    .values({
      email: createEmailAddress(),
      role: "operator",
      displayName: MEMBER_NAMES[teamRole],
      createdAt: clock.now(),
      ...values,
    })
    .returning();
  await context.db.insert(accountMembers).values({
    userId: user.id,
    accountId: operator.accountId,
    teamRole,
    joinedAt: new Date(clock.now().getTime() + 1),
  });

  return createSession(await getUserView(context, user.id));
}

/** `founder` created the account, so only that member's id equals the account's. */
export async function createTeam() {
  const founder = await createOperator({ phone: "3035550100" });

  return {
    founder,
    manager: await createMember(founder, "manager", { phone: "3035550101" }),
    crew: await createMember(founder, "crew", { phone: "3035550102" }),
    billing: await createMember(founder, "billing"),
  };
}

export function fetchAccount(member) {
  return getSuccessBody(member.client.get("/account"));
}

export function postInvitation(manager, email, teamRole = "crew") {
  return manager.client.post("/account/invitations").send({ email, teamRole });
}

export function inviteUser(manager, { email }, teamRole) {
  return getSuccessBody(postInvitation(manager, email, teamRole));
}

export async function listReceivedInvitations(user) {
  return (await getSuccessBody(user.client.get("/me/invitations"))).items;
}

export function postInvitationAcceptance(user, invitation) {
  return user.client
    .post(`/invitations/${invitation.id}/accept`)
    .send({ displayName: "Lee Park" });
}

export function patchMember(manager, member, teamRole) {
  return manager.client
    .patch(`/account/members/${member.id}`)
    .send({ teamRole });
}

export function deleteMember(manager, member) {
  return manager.client.delete(`/account/members/${member.id}`);
}

export function putOnSiteMember(user, job, member) {
  return user.client
    .put(`/jobs/${job.id}/on-site-member`)
    .send({ onSiteUserId: member.id });
}

/** `invitee` has not picked a role. */
export async function createSentInvitation() {
  const operator = await createOperator();
  const invitee = await createUser();

  return { operator, invitee, invitation: await inviteUser(operator, invitee) };
}

/** `operator` works alone, and has an invitation from another account. */
export async function createReceivedInvitation() {
  const operator = await createOperator();

  return {
    operator,
    invitation: await inviteUser(await createOperator(), operator),
  };
}

/** A matched job of an account with a crew `member`. */
export async function createJobWithCrew() {
  const matchedJob = await createMatchedBudgetJob();

  return {
    ...matchedJob,
    member: await createMember(matchedJob.operator, "crew"),
  };
}
