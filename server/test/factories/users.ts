import { randomInt, randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { findAirport } from "../../src/services/airports/find-airport.ts";
import { operatorAccounts } from "../../src/db/schema/accounts.ts";
import { insertSession } from "../../src/services/auth/insert-session.ts";
import { mechanicProfiles } from "../../src/db/schema/mechanics.ts";
import { notifications } from "../../src/db/schema/notifications.ts";
import { users } from "../../src/db/schema/users.ts";
import { createOperatorAccount } from "../../src/services/accounts/create-operator-account.ts";
import { getUserView } from "../../src/views/users/get-user-view.ts";
import { createHttpClient } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Signs `user` in on another device. */
export async function createSession(user) {
  const token = await insertSession(context.db, user, clock.now());
  return { ...user, token, client: createHttpClient(token) };
}

export async function createUser(values = {}) {
  const [user] = await context.db
    .insert(users)
    .values({ email: createEmailAddress(), createdAt: clock.now(), ...values })
    .returning();
  if (user.role === "operator") {
    await createOperatorAccount({ db: context.db, now: clock.now() }, user.id);
  }

  return createSession(await getUserView(context, user.id));
}

export async function createOperator({ firstJobPaid = false, ...values } = {}) {
  const operator = await createUser({
    role: "operator",
    displayName: "Front Range Charter",
    ...values,
  });
  await updateOperatorAccount(operator, { firstJobPaid });

  return operator;
}

export async function updateOperatorAccount(operator, values) {
  await context.db
    .update(operatorAccounts)
    .set(values)
    .where(eq(operatorAccounts.id, operator.accountId));
}

export function createDispatcher(values = {}) {
  return createUser({
    role: "dispatcher",
    displayName: "Morgan Hale",
    ...values,
  });
}

/** An on-duty mechanic based at KAPA with a 50 nm radius, unless the values say otherwise. */
export async function createApprovedMechanic({
  displayName = "Dana Ortiz",
  phone,
  baseAirport = "KAPA",
  ...profileValues
} = {}) {
  const user = await createUser({ role: "mechanic", displayName, phone });
  const airport = await findAirport(context.db, baseAirport);

  const [profile] = await context.db
    .insert(mechanicProfiles)
    .values({
      userId: user.id,
      status: "approved",
      onDuty: true,
      legalName: displayName,
      certNumber: String(randomInt(1_000_000, 10_000_000)),
      idDocKey: randomUUID(),
      selfieKey: randomUUID(),
      baseAirport,
      baseLat: airport.lat,
      baseLng: airport.lng,
      radiusNm: 50,
      appliedAt: clock.now(),
      ...profileValues,
    })
    .returning();

  return { ...user, profile };
}

export function createMechanicWithStatus(status, values = {}) {
  return createApprovedMechanic({ status, onDuty: false, ...values });
}

export async function updateMechanicProfile(mechanic, values) {
  await context.db
    .update(mechanicProfiles)
    .set(values)
    .where(eq(mechanicProfiles.userId, mechanic.id));
}

/** Writes the status directly, without the side effects of a dispatcher's decision. Returns `mechanic`. */
export async function setMechanicStatus(mechanic, status) {
  await updateMechanicProfile(mechanic, { status, onDuty: false });
  return mechanic;
}

/** The user's stored notifications of one type, oldest first. */
export async function listNotifications(user, type) {
  const rows = await context.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id))
    .orderBy(notifications.createdAt);
  return rows.filter((row) => row.type === type);
}

/** A mechanic based 183 nm from KDEN, with a radius of 50 nm. */
export function createDistantMechanic(values) {
  return createApprovedMechanic({ baseAirport: "KGJT", ...values });
}
