import { and, eq, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { airports } from "../../db/schema/airports.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { users } from "../../db/schema/users.ts";
import { isEligibleForJob } from "../../services/jobs/job-conditions.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";
import { airportSelection } from "../airports/airport-view.ts";
import { profileSummarySelection } from "../mechanics/mechanic-summary.ts";

/** A mechanic who is not approved sees no job, and so none of their own quotes. */
export function isQuotedBy(mechanicId: Placeholder): SQL | undefined {
  return and(eq(quotes.mechanicId, mechanicId), hasJobAccess(mechanicId));
}

/** Selects what `createQuoteView` needs. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- only inference can spell a Drizzle builder's type
export function selectQuoteViews(db: Database) {
  return db
    .select({
      quote: quotes,
      job: jobs,
      airport: airportSelection,
      operator: { firstJobPaid: operatorAccounts.firstJobPaid },
      mechanic: { id: users.id, displayName: users.displayName },
      profile: profileSummarySelection,
      aircraftTypes: mechanicProfiles.aircraftTypes,
      isEligible: sql<boolean>`${isEligibleForJob} is true`,
    })
    .from(quotes)
    .innerJoin(jobs, eq(jobs.id, quotes.jobId))
    .innerJoin(airports, eq(airports.icao, jobs.airportIcao))
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, jobs.operatorId))
    .innerJoin(users, eq(users.id, quotes.mechanicId))
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, quotes.mechanicId));
}

export type QuoteViewRow = Awaited<ReturnType<typeof selectQuoteViews>>[number];
