import { desc, eq, or } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { createFieldError, createNotFoundError } from "../../errors.ts";
import { UNKNOWN_AIRPORT_MESSAGE } from "../../domain/airports/icao-schema.ts";
import { airports, type AirportRow } from "../../db/schema/airports.ts";

// Only `db:migrate` writes the table, and the servers restart after it. Unknown codes are not cached.
const airportsByIcao = new Map<string, AirportRow>();

/** `icao` can also be a display code or a former ICAO code. */
export async function findAirport(
  db: Database,
  icao: string,
): Promise<AirportRow | undefined> {
  const cachedAirport = airportsByIcao.get(icao);
  if (cachedAirport) {
    return cachedAirport;
  }

  const [airport] = await db
    .select()
    .from(airports)
    .where(
      or(
        eq(airports.icao, icao),
        eq(airports.displayCode, icao),
        eq(airports.formerIcao, icao),
      ),
    )
    .orderBy(desc(eq(airports.icao, icao)));
  if (airport) {
    airportsByIcao.set(icao, airport);
  }

  return airport;
}

export async function getAirport(
  db: Database,
  icao: string,
): Promise<AirportRow> {
  const airport = await findAirport(db, icao);
  if (!airport) {
    throw createNotFoundError("Airport");
  }

  return airport;
}

/** Resolves an ICAO code from a request body, or throws a 400 that names `field`. */
export async function resolveAirportField(
  db: Database,
  field: string,
  icao: string,
): Promise<AirportRow> {
  const airport = await findAirport(db, icao);
  if (!airport) {
    throw createFieldError(field, UNKNOWN_AIRPORT_MESSAGE);
  }

  return airport;
}
