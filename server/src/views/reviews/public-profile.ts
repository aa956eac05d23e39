import { and, eq, exists, max, or, type SQL } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { createNotFoundError } from "../../errors.ts";
import { airportSelection } from "../airports/airport-view.ts";
import { airports } from "../../db/schema/airports.ts";
import type { Actor } from "../../actor.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { createMechanicSummary } from "../mechanics/mechanic-summary.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { conversations } from "../../db/schema/messages.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { users } from "../../db/schema/users.ts";
import { auditEvents } from "../../db/schema/audit.ts";
import { listCurrentDocuments } from "../../domain/mechanics/document-expiry.ts";
import { getOnTimeRecord } from "./get-on-time-record.ts";
import { fetchReviewPage } from "./list-reviews.ts";
import type { PublicProfile, Review } from "./schemas.ts";

/** An operator sees a mechanic who has had a job with their account, or has quoted on or asked about one. */
function isVisibleTo(
  db: Database,
  viewer: Actor,
  mechanicId: string,
): SQL | undefined {
  if (viewer.role === "dispatcher") {
    return undefined;
  }
  if (viewer.accountId === null) {
    return eq(users.id, viewer.id);
  }

  const isAccountJob = eq(jobs.operatorId, viewer.accountId);
  const sharedJobs = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(isAccountJob, eq(jobs.mechanicId, mechanicId)));
  const receivedQuotes = db
    .select({ id: quotes.id })
    .from(quotes)
    .innerJoin(jobs, eq(jobs.id, quotes.jobId))
    .where(and(isAccountJob, eq(quotes.mechanicId, mechanicId)));
  const sharedConversations = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.operatorId, viewer.accountId),
        eq(conversations.mechanicId, mechanicId),
      ),
    );

  return or(
    exists(sharedJobs),
    exists(receivedQuotes),
    exists(sharedConversations),
  );
}

export async function canViewMechanic(
  db: Database,
  viewer: Actor,
  mechanicId: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, mechanicId), isVisibleTo(db, viewer, mechanicId)));
  return rows.length > 0;
}

async function findVerificationTime(
  db: Database,
  mechanicId: string,
): Promise<Date | null> {
  const rows = await db
    .select({ verifiedAt: max(auditEvents.createdAt) })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.mechanicId, mechanicId),
        eq(auditEvents.action, "approve_mechanic"),
      ),
    );
  return getFirstRow(rows).verifiedAt;
}

async function getVisibleMechanic(
  db: Database,
  viewer: Actor,
  mechanicId: string,
) {
  const [row] = await db
    .select({
      user: { id: users.id, displayName: users.displayName },
      joinedAt: users.createdAt,
      profile: mechanicProfiles,
      baseAirport: airportSelection,
    })
    .from(users)
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, users.id))
    .leftJoin(airports, eq(airports.icao, mechanicProfiles.baseAirport))
    .where(
      and(
        eq(users.id, mechanicId),
        eq(users.role, "mechanic"),
        isVisibleTo(db, viewer, mechanicId),
      ),
    );
  if (!row) {
    throw createNotFoundError("Mechanic");
  }

  return row;
}

export async function getPublicProfile(
  { db }: ServerContext,
  viewer: Actor,
  mechanicId: string,
): Promise<PublicProfile> {
  const { user, profile, baseAirport, joinedAt } = await getVisibleMechanic(
    db,
    viewer,
    mechanicId,
  );

  // The response schema drops the private columns of the profile and of its documents.
  return {
    ...createMechanicSummary(user, profile),
    approvedQualifications: profile?.approvedQualifications ?? [],
    qualificationExpiries: profile ? listCurrentDocuments(profile) : [],
    verifiedAt: await findVerificationTime(db, mechanicId),
    experience: profile,
    onTimeRecord: await getOnTimeRecord(db, mechanicId),
    baseAirport,
    joinedAt,
  };
}

export async function listMechanicReviews(
  context: ServerContext,
  viewer: Actor,
  mechanicId: string,
  pageQuery: PageQuery,
): Promise<Page<Review>> {
  const { user } = await getVisibleMechanic(context.db, viewer, mechanicId);
  return fetchReviewPage(context.db, user.id, pageQuery);
}
