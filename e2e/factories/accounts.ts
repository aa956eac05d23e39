/** Each factory creates a signed-in user, and returns `{ id, email, token, user, api }`. */
import { randomInt, randomUUID } from "node:crypto";
import { uploadPhoto } from "./photos";

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(server, email) {
  const [{ text }] = await server.listEmails(email);
  return text.match(/\d{6}/)[0];
}

export async function createAccount(server, email = createEmailAddress()) {
  const { token, user } = await server.createSession(email);

  return {
    id: user.id,
    email,
    token,
    user,
    api: server.createApiClient(token),
  };
}

async function createAccountWithRole(server, role, displayName) {
  const account = await createAccount(server);
  return {
    ...account,
    user: await account.api.put("/me/role", { role, displayName }),
  };
}

export function createOperator(
  server,
  { displayName = "Front Range Charter" } = {},
) {
  return createAccountWithRole(server, "operator", displayName);
}

export async function createDispatcher(
  server,
  { displayName = "Morgan Hale" } = {},
) {
  const email = createEmailAddress();
  await server.createDispatcher({ email, displayName });
  return createAccount(server, email);
}

/** A mechanic who has not applied yet. */
export function createNewMechanic(server, { displayName = "Dana Ortiz" } = {}) {
  return createAccountWithRole(server, "mechanic", displayName);
}

/** Based at KAPA with a 50 nm radius, unless `application` says otherwise. */
export async function createPendingMechanic(
  server,
  { displayName, ...application } = {},
) {
  const mechanic = await createNewMechanic(server, { displayName });

  await mechanic.api.put("/mechanic/application", {
    legalName: mechanic.user.displayName,
    certNumber: String(randomInt(1_000_000, 10_000_000)),
    baseAirport: "KAPA",
    radiusNm: 50,
    idDocKey: await uploadPhoto(mechanic, "id-card"),
    selfieKey: await uploadPhoto(mechanic, "portrait"),
    ...application,
  });

  return mechanic;
}

export async function createApprovedMechanic(
  server,
  { onDuty = true, dispatcher, ...application } = {},
) {
  const mechanic = await createPendingMechanic(server, application);
  const approver = dispatcher ?? (await createDispatcher(server));

  await approver.api.post(`/dispatch/mechanics/${mechanic.id}/approve`);
  await mechanic.api.patch("/mechanic/profile", { onDuty });
  await server.waitForIdleQueue();
  return mechanic;
}
