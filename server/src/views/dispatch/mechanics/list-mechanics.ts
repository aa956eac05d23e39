import { and, asc, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../../db/database.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../../db/pagination.ts";
import { getPendingQualifications } from "../../../domain/mechanics/qualifications.ts";
import { airportSelection } from "../../airports/airport-view.ts";
import { airports } from "../../../db/schema/airports.ts";
import { mechanicProfiles } from "../../../db/schema/mechanics.ts";
import { users } from "../../../db/schema/users.ts";
import type { MechanicListItem, MechanicListQuery } from "./schemas.ts";
import { createSearchCondition } from "./search-mechanics.ts";

const { userId, appliedAt, baseAirport } = mechanicProfiles;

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

export async function listMechanics(
  db: Database,
  query: MechanicListQuery,
): Promise<Page<MechanicListItem>> {
  const condition = and(
    query.status && eq(mechanicProfiles.status, query.status),
    query.search ? await createSearchCondition(db, query.search) : undefined,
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
