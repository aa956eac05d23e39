import type { Database } from "../../db/database.ts";
import { resolveAirportField } from "../../services/airports/find-airport.ts";
import type {
  MechanicProfileRow,
  Qualification,
} from "../../db/schema/mechanics.ts";
import type { ProfileChanges } from "../../services/mechanics/update-profile.ts";

export async function resolveBaseColumns(
  db: Database,
  icao: string,
): Promise<Pick<MechanicProfileRow, "baseAirport" | "baseLat" | "baseLng">> {
  const airport = await resolveAirportField(db, "baseAirport", icao);
  return {
    baseAirport: airport.icao,
    baseLat: airport.lat,
    baseLng: airport.lng,
  };
}

/** A qualification that is no longer declared loses its approval. */
export function createDeclarationChanges(
  profile: MechanicProfileRow,
  qualifications: Qualification[] = profile.declaredQualifications,
): ProfileChanges {
  return {
    declaredQualifications: qualifications,
    approvedQualifications: profile.approvedQualifications.filter(
      (qualification) => qualifications.includes(qualification),
    ),
  };
}

export function hasNewQualification(
  profile: MechanicProfileRow,
  qualifications: Qualification[] = [],
): boolean {
  return qualifications.some(
    (qualification) => !profile.declaredQualifications.includes(qualification),
  );
}
