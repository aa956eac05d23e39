import { and, asc, desc, eq, sql, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { Database } from "../../../db/database.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../../db/pagination.ts";
import { matchesSearch } from "../../../db/text-search.ts";
import { airportSelection } from "../../airports/airport-view.ts";
import { airports } from "../../../db/schema/airports.ts";
import { getPendingQualifications } from "../../mechanics/profile-view.ts";
import { mechanicProfiles } from "../../../db/schema/mechanics.ts";
import { users } from "../../../db/schema/users.ts";
import type { MechanicListItem, MechanicListQuery } from "./schemas.ts";

const { userId, appliedAt, legalName, certNumber, baseAirport } =
  mechanicProfiles;

function isSearchResult(db: Database, searchText: string): SQL {
  const matchingIds = union(
    db
      .select({ id: userId })
      .from(mechanicProfiles)
      .where(matchesSearch([legalName, certNumber, baseAirport], searchText)),
    db
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          eq(users.role, "mechanic"),
          matchesSearch([users.displayName, users.email], searchText),
        ),
      ),
  );

  // With `in`, the planner overestimates prefix matches and scans `users` for the join.
  return sql`${userId} = any(array${matchingIds})`;
}

async function fetchMechanicPage(
  db: Database,
  condition: SQL | undefined,
  sortDirection: typeof asc,
  pageQuery: PageQuery,
): Promise<Page<MechanicListItem>> {
  const rows = await db
    .select({
      profile: mechanicProfiles,
      airport: airportSelection,
      displayName: users.displayName,
    })
    .from(mechanicProfiles)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(airports, eq(airports.icao, baseAirport))
    .where(condition)
    .orderBy(sortDirection(appliedAt), sortDirection(userId))
    .limit(rowLimitPlaceholder)
    .execute(getPageParameters(pageQuery));

  const mechanics = rows.map(({ profile, airport, displayName }) => ({
    ...profile,
    airport,
    displayName,
    pendingQualifications: getPendingQualifications(profile),
  }));
  return createPage(mechanics, pageQuery.limit, (mechanic) => ({
    timestamp: mechanic.appliedAt,
    id: mechanic.userId,
  }));
}

export function listMechanics(
  db: Database,
  query: MechanicListQuery,
): Promise<Page<MechanicListItem>> {
  const condition = and(
    query.status && eq(mechanicProfiles.status, query.status),
    query.search ? isSearchResult(db, query.search) : undefined,
    isBeforeCursor(appliedAt, userId),
  );

  return fetchMechanicPage(db, condition, desc, query);
}

export function listReviewQueue(
  db: Database,
  pageQuery: PageQuery,
): Promise<Page<MechanicListItem>> {
  const { cursor } = pageQuery;
  const isAfterCursor =
    cursor &&
    sql`(${appliedAt}, ${userId}) > (${cursor.timestamp}, ${cursor.id})`;

  return fetchMechanicPage(
    db,
    and(eq(mechanicProfiles.isAwaitingReview, true), isAfterCursor),
    asc,
    pageQuery,
  );
}
