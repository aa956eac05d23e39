import { and, desc, eq, notInArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { knownDevices } from "../../db/schema/auth.ts";
import { users } from "../../db/schema/users.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { SignInClient } from "./sign-in-client.ts";

/** Each known device has its own quota of guesses, so their number is bounded. */
const MAX_KNOWN_DEVICES = 10;

export async function isKnownDevice(
  db: Database,
  { email, deviceHash }: SignInClient,
): Promise<boolean> {
  const devices = await db
    .select({ userId: knownDevices.userId })
    .from(knownDevices)
    .innerJoin(users, eq(users.id, knownDevices.userId))
    .where(
      and(eq(users.email, email), eq(knownDevices.deviceHash, deviceHash)),
    );

  return devices.length > 0;
}

async function deleteOldestDevices(
  db: Database,
  userId: string,
): Promise<void> {
  const isUserDevice = eq(knownDevices.userId, userId);
  const newestDevices = db
    .select({ deviceHash: knownDevices.deviceHash })
    .from(knownDevices)
    .where(isUserDevice)
    .orderBy(desc(knownDevices.signedInAt))
    .limit(MAX_KNOWN_DEVICES);

  await db
    .delete(knownDevices)
    .where(
      and(isUserDevice, notInArray(knownDevices.deviceHash, newestDevices)),
    );
}

export async function saveKnownDevice(
  { db, now }: Transaction,
  userId: string,
  { deviceHash }: SignInClient,
): Promise<void> {
  if (deviceHash === "") {
    return;
  }

  await db
    .insert(knownDevices)
    .values({ userId, deviceHash, signedInAt: now })
    .onConflictDoUpdate({
      target: [knownDevices.userId, knownDevices.deviceHash],
      set: { signedInAt: now },
    });
  await deleteOldestDevices(db, userId);
}
