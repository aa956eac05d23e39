import { and, eq, gt } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { addMilliseconds, HOUR_MS } from "../../utils/time.ts";
import { getAirport } from "../../services/airports/find-airport.ts";
import type { AirportWeather } from "./schemas.ts";
import { weatherObservations } from "../../db/schema/weather.ts";

const OBSERVATION_STALE_AFTER_MS = 2 * HOUR_MS;

const observationQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ icao: string; cutoffTime: Date }>) =>
    db
      .select()
      .from(weatherObservations)
      .where(
        and(
          eq(weatherObservations.airportIcao, placeholder("icao")),
          gt(weatherObservations.observedAt, placeholder("cutoffTime")),
        ),
      )
      .prepare("find_weather_observation"),
);

export async function getWeather(
  { db, clock }: ServerContext,
  icao: string,
): Promise<AirportWeather> {
  const airport = await getAirport(db, icao);
  const [observation = null] = await observationQuery(db).execute({
    icao: airport.icao,
    cutoffTime: addMilliseconds(clock.now(), -OBSERVATION_STALE_AFTER_MS),
  });

  return { observation };
}
