import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { rowLimitPlaceholder } from "../../db/pagination.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { airports } from "../../db/schema/airports.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { users } from "../../db/schema/users.ts";
import { airportSelection } from "../airports/airport-view.ts";
import { isEligibleForJob } from "../../services/jobs/job-conditions.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";
import { profileSummarySelection } from "../mechanics/mechanic-summary.ts";

/** A mechanic who is not approved sees no job, and so none of their own quotes. */
export const isQuotedByViewer = sql`(${quotes.mechanicId} = ${sql.placeholder("viewerId")} and ${hasJobAccess(sql.placeholder("viewerId"))})`;

function prepareQuoteViewQuery(
  db: Database,
  statementName: string,
  conditions: SQL[],
  sortOrder: SQL[],
) {
  return db
    .select({
      quote: quotes,
      job: jobs,
      airport: airportSelection,
      operator: { firstJobPaid: operatorAccounts.firstJobPaid },
      mechanic: { id: users.id, displayName: users.displayName },
      profile: profileSummarySelection,
      isEligible: sql<boolean>`${isEligibleForJob} is true`,
    })
    .from(quotes)
    .innerJoin(jobs, eq(jobs.id, quotes.jobId))
    .innerJoin(airports, eq(airports.icao, jobs.airportIcao))
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, jobs.operatorId))
    .innerJoin(users, eq(users.id, quotes.mechanicId))
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, quotes.mechanicId))
    .where(and(...conditions))
    .orderBy(...sortOrder)
    .limit(rowLimitPlaceholder)
    .prepare(statementName);
}

type PreparedQuoteViewQuery = ReturnType<typeof prepareQuoteViewQuery>;

export type QuoteViewRow = Awaited<
  ReturnType<PreparedQuoteViewQuery["execute"]>
>[number];

/** Selects what `createQuoteView` needs. Execute it with `rowLimit`. */
export function defineQuoteViewQuery(
  statementName: string,
  conditions: SQL[],
  sortOrder: SQL[] = [],
): (db: Database) => Pick<PreparedQuoteViewQuery, "execute"> {
  return definePreparedQuery((db) =>
    prepareQuoteViewQuery(db, statementName, conditions, sortOrder),
  );
}
