import { and, eq, exists, or, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import { airportSelection } from "../airports/airport-view.ts";
import { airports } from "../../db/schema/airports.ts";
import type { Actor } from "../../actor.ts";
import { jobs } from "../../db/schema/jobs.ts";
import {
  createMechanicSummary,
  profileSummarySelection,
} from "../mechanics/mechanic-summary.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { users } from "../../db/schema/users.ts";
import { fetchReviewPage } from "./list-reviews.ts";
import type { PublicProfile, Review } from "./schemas.ts";

const visibleProfileQuery = definePreparedQuery((db) => {
  const viewerId = sql.placeholder("viewerId");
  const mechanicId = sql.placeholder("mechanicId");

  const sharedJobs = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.operatorId, viewerId), eq(jobs.mechanicId, mechanicId)));
  const receivedQuotes = db
    .select({ id: quotes.id })
    .from(quotes)
    .innerJoin(jobs, eq(jobs.id, quotes.jobId))
    .where(
      and(eq(jobs.operatorId, viewerId), eq(quotes.mechanicId, mechanicId)),
    );
  const isVisible = or(
    sql.placeholder("isDispatcher"),
    eq(users.id, viewerId),
    exists(sharedJobs),
    exists(receivedQuotes),
  );

  return db
    .select({
      user: { id: users.id, displayName: users.displayName },
      joinedAt: users.createdAt,
      profile: profileSummarySelection,
      approvedQualifications: mechanicProfiles.approvedQualifications,
      baseAirport: airportSelection,
    })
    .from(users)
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, users.id))
    .leftJoin(airports, eq(airports.icao, mechanicProfiles.baseAirport))
    .where(and(eq(users.id, mechanicId), eq(users.role, "mechanic"), isVisible))
    .prepare("get_mechanic_public_profile");
});

/** Visible to the mechanic, to dispatchers, and to operators who have had a quote from or a job with them. */
export async function getPublicProfile(
  { db }: ServerContext,
  viewer: Actor,
  mechanicId: string,
): Promise<PublicProfile> {
  const [row] = await visibleProfileQuery(db).execute({
    mechanicId,
    viewerId: viewer.id,
    isDispatcher: viewer.role === "dispatcher",
  });
  if (!row) {
    throw createNotFoundError("Mechanic");
  }

  return {
    ...createMechanicSummary(row.user, row.profile),
    approvedQualifications: row.approvedQualifications ?? [],
    baseAirport: row.baseAirport,
    joinedAt: row.joinedAt,
  };
}

export async function listMechanicReviews(
  context: ServerContext,
  viewer: Actor,
  mechanicId: string,
  pageQuery: PageQuery,
): Promise<Page<Review>> {
  const visibleMechanic = await getPublicProfile(context, viewer, mechanicId);
  return fetchReviewPage(context.db, visibleMechanic.id, pageQuery);
}
