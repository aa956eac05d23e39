import { eq, or, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createFieldError, createNotFoundError } from "../../errors.ts";
import { UNKNOWN_AIRPORT_MESSAGE } from "../../domain/airports/schemas.ts";
import { airports, type AirportRow } from "../../db/schema/airports.ts";

/** Selects an `Airport` from a query that joins `airports`. */
export const airportSelection = {
  icao: airports.icao,
  displayCode: airports.displayCode,
  name: airports.name,
  city: airports.city,
  region: airports.region,
  timeZone: airports.timeZone,
};

const airportQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(airports)
    .where(
      or(
        eq(airports.icao, sql.placeholder("icao")),
        eq(airports.formerIcao, sql.placeholder("icao")),
      ),
    )
    .prepare("find_airport"),
);

// Only `db:migrate` writes the table, and the servers restart after it. Unknown codes are not cached.
const airportsByIcao = new Map<string, AirportRow>();

export async function findAirport(
  db: Database,
  icao: string,
): Promise<AirportRow | undefined> {
  const cachedAirport = airportsByIcao.get(icao);
  if (cachedAirport) {
    return cachedAirport;
  }

  const [airport] = await airportQuery(db).execute({ icao });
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
