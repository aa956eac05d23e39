import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../errors.ts";
import {
  mechanicProfiles,
  type MechanicProfileRow,
} from "../../db/schema/mechanics.ts";

/** Serializes a command with suspension and deletion. Undefined before the mechanic has applied. */
export async function lockMechanicProfile(
  db: Database,
  userId: string,
): Promise<MechanicProfileRow | undefined> {
  const [profile] = await db
    .select()
    .from(mechanicProfiles)
    .where(eq(mechanicProfiles.userId, userId))
    .for("no key update");
  return profile;
}

/** `lockMechanicProfile`, with a 404 for a user who has not applied. */
export async function lockExistingProfile(
  db: Database,
  userId: string,
): Promise<MechanicProfileRow> {
  const profile = await lockMechanicProfile(db, userId);
  if (!profile) {
    throw createNotFoundError("Mechanic profile");
  }

  return profile;
}
