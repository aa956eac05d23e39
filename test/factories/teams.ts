import { createUser } from "./users";

const PERMISSIONS_BY_ROLE = {
  manager: ["request_work", "chat", "approve_work", "pay", "manage_account"],
  crew: ["request_work", "chat"],
  billing: ["pay"],
};

/** The signed-in user as a member of `createAccount`'s team. */
export function createTeamUser(teamRole, values = {}) {
  return createUser({
    id: `${teamRole}-1`,
    accountId: "account-1",
    hasTeam: true,
    teamRole,
    permissions: PERMISSIONS_BY_ROLE[teamRole],
    ...values,
  });
}

function createMember(teamRole, displayName, phone) {
  const email = `${teamRole}@example.com`;
  return { userId: `${teamRole}-1`, displayName, email, phone, teamRole };
}

export function createAccount(values = {}) {
  return {
    id: "account-1",
    companyName: "Front Range Charter",
    billingAddress: null,
    members: [
      createMember("manager", "Alex Reed", "3035550101"),
      createMember("crew", "Kim Osei", "3035550102"),
      createMember("billing", "Max Vidal", null),
    ],
    invitations: [],
    ...values,
  };
}

export function createReceivedInvitation(values = {}) {
  return {
    id: "invitation-1",
    email: "lee@example.com",
    teamRole: "crew",
    expiresAt: "2099-01-01T00:00:00.000Z",
    accountName: "Front Range Charter",
    invitedByName: "Alex Reed",
    refusal: null,
    ...values,
  };
}
