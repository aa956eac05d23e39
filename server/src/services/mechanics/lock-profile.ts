import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import {
  mechanicProfiles,
  type MechanicProfileRow,
} from "../../db/schema/mechanics.ts";

const lockProfileQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ userId: string }>) =>
    db
      .select()
      .from(mechanicProfiles)
      .where(eq(mechanicProfiles.userId, placeholder("userId")))
      .for("no key update")
      .prepare("lock_mechanic_profile"),
);

/** Serializes a command with suspension and deletion. Undefined before the mechanic has applied. */
export async function lockMechanicProfile(
  db: Database,
  userId: string,
): Promise<MechanicProfileRow | undefined> {
  const [profile] = await lockProfileQuery(db).execute({ userId });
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
