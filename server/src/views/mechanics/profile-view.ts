import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { IDENTITY_FIELDS } from "../../domain/mechanics/identity-fields.ts";
import { getPendingQualifications } from "../../domain/mechanics/qualifications.ts";
import { createNotFoundError } from "../../errors.ts";
import { airportSelection } from "../airports/airport-view.ts";
import { airports } from "../../db/schema/airports.ts";
import { users } from "../../db/schema/users.ts";
import {
  getLevelProgress,
  LEVEL_TERMS,
} from "../../domain/mechanics/levels.ts";
import type { MechanicProfile } from "./schemas.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";

const profileQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ userId: string }>) =>
    db
      .select({
        profile: mechanicProfiles,
        airport: airportSelection,
        displayName: users.displayName,
      })
      .from(mechanicProfiles)
      .innerJoin(users, eq(users.id, mechanicProfiles.userId))
      .innerJoin(airports, eq(airports.icao, mechanicProfiles.baseAirport))
      .where(eq(mechanicProfiles.userId, placeholder("userId")))
      .prepare("get_mechanic_profile_view"),
);

/** For the mechanic and for dispatchers only: it holds the certificate number and ID image keys. */
export async function getMechanicProfile(
  db: Database,
  userId: string,
): Promise<MechanicProfile> {
  const [row] = await profileQuery(db).execute({ userId });
  if (!row) {
    throw createNotFoundError("Mechanic profile");
  }

  const { profile, airport, displayName } = row;
  const { feePercent, payoutSchedule } = LEVEL_TERMS[profile.level];
  return {
    ...profile,
    displayName,
    airport,
    fieldsRequiringReview:
      profile.status === "approved" ? [...IDENTITY_FIELDS] : [],
    qualifications: profile.declaredQualifications,
    pendingQualifications: getPendingQualifications(profile),
    levelProgress: getLevelProgress(profile),
    feePercent,
    payoutSchedule,
    hasPayoutAccount: profile.payoutAccountId !== null,
  };
}
