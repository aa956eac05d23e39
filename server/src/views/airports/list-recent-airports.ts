import { desc, eq, max } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getAccountId, type Actor } from "../../actor.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { airportSelection } from "./airport-view.ts";
import type { RecentAirports } from "./schemas.ts";
import { airports } from "../../db/schema/airports.ts";

const MAX_AIRPORT_COUNT = 5;

// Keeps the query's cost independent of the operator's total job count.
const SCANNED_JOB_COUNT = 50;

export async function listRecentAirports(
  { db }: ServerContext,
  operator: Actor,
): Promise<RecentAirports> {
  const recentJobs = db
    .select({ airportIcao: jobs.airportIcao, createdAt: jobs.createdAt })
    .from(jobs)
    .where(eq(jobs.operatorId, getAccountId(operator)))
    .orderBy(desc(jobs.createdAt))
    .limit(SCANNED_JOB_COUNT)
    .as("recent_jobs");

  const items = await db
    .select(airportSelection)
    .from(recentJobs)
    .innerJoin(airports, eq(airports.icao, recentJobs.airportIcao))
    .groupBy(airports.icao)
    .orderBy(desc(max(recentJobs.createdAt)))
    .limit(MAX_AIRPORT_COUNT);
  return { items };
}
