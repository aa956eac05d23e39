import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { calculateDistanceNm } from "../../db/geography.ts";
import { packColumns, packJoinedColumns } from "../packed-columns.ts";
import { rowLimitPlaceholder } from "../../db/pagination.ts";
import type { PreparedQuery } from "../../db/prepared-query.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { airports } from "../../db/schema/airports.ts";
import { jobViewers } from "../../db/schema/alerts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { jobLocations } from "../../db/schema/locations.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { users } from "../../db/schema/users.ts";
import {
  selectAccountName,
  selectPrimaryMemberId,
} from "../../services/accounts/account-members.ts";
import { jobStateSelection } from "../../services/jobs/get-job-state.ts";
import {
  isJobSuperseded,
  jobPosition,
} from "../../services/jobs/job-conditions.ts";
import { basePosition } from "../../services/mechanics/eligibility.ts";
import { airportSelection } from "../airports/airport-view.ts";
import { profileSummarySelection } from "../mechanics/mechanic-summary.ts";
import { canViewFeeAndNet } from "../pricing/price-view.ts";
import {
  jobRefundedCents,
  selectSettlement,
} from "../pricing/settlement-view.ts";
import {
  formerMechanics,
  formerMechanicSelection,
  previousJobs,
} from "./replacement-view.ts";
import { postedJobCountSelection } from "./posted-job-counts.ts";

type ViewerParameters = {
  viewerId: string;
  canViewNet: boolean;
  canViewDeclines: boolean;
};

export type JobViewParameters = ViewerParameters & { rowLimit: number };

export function getViewerParameters(viewer: Actor): ViewerParameters {
  return {
    viewerId: viewer.id,
    canViewNet: canViewFeeAndNet(viewer.role),
    canViewDeclines: viewer.role !== "mechanic",
  };
}

const viewerIdPlaceholder = sql.placeholder("viewerId");
export const newestJobFirst = sql`${jobs.createdAt} desc, ${jobs.id} desc`;

const operators = alias(users, "operators");
const onSiteUsers = alias(users, "on_site_users");
const mechanics = alias(users, "mechanics");

const offeredQuotes = sql`${quotes} where ${quotes.jobId} = ${jobs.id} and ${quotes.status} = 'offered'`;

/** These replace the subqueries of `jobStateSelection` that would read a joined row again. */
const joinedJobFacts = {
  hasMechanicAccess: sql<boolean>`${jobs.mechanicId} is null or (${mechanicProfiles.status} = 'approved') is not false`,
  isOperatorSuspended: sql<boolean>`${operatorAccounts.suspendReason} is not null`,
  hasDeletedParty: sql<boolean>`${operators.deletedAt} is not null or ${mechanics.deletedAt} is not null`,
};

const jobViewSelection = {
  job: packColumns({ ...jobStateSelection, ...joinedJobFacts }),
  airport: packColumns(airportSelection),
  operator: packColumns({
    displayName: selectAccountName(operators),
    onSiteName: onSiteUsers.displayName,
    onSitePhone: onSiteUsers.phone,
    firstJobPaid: operatorAccounts.firstJobPaid,
  }),
  mechanic: packJoinedColumns(mechanics.id, {
    id: mechanics.id,
    displayName: mechanics.displayName,
    phone: mechanics.phone,
  }),
  profile: packJoinedColumns(mechanicProfiles.userId, profileSummarySelection),
  formerMechanic: formerMechanicSelection,
  location: packJoinedColumns(
    jobLocations.jobId,
    getTableColumns(jobLocations),
  ),
  computedValues: packColumns({
    refundedCents: jobRefundedCents,
    settlement: selectSettlement(sql.placeholder("canViewNet")),
    quoteNote: sql<
      string | null
    >`(select ${quotes.note} from ${quotes} where ${quotes.id} = ${jobs.acceptedQuoteId})`,
    ...postedJobCountSelection,
    baseLat: mechanicProfiles.baseLat,
    baseLng: mechanicProfiles.baseLng,
    isSuperseded: isJobSuperseded,
    baseDistanceNm: calculateDistanceNm(basePosition, jobPosition),
    locationDistanceNm: calculateDistanceNm(jobLocations, jobPosition),
    viewedMechanicCount: sql<number>`(select count(*)::integer from ${jobViewers} where ${jobViewers.jobId} = ${jobs.id})`,
    quoteCount: sql<number>`(select count(*)::integer from ${offeredQuotes})`,
    ownQuoteId: sql<
      string | null
    >`(select ${quotes.id} from ${offeredQuotes} and ${quotes.mechanicId} = ${viewerIdPlaceholder})`,
  }),
};

/** `profile` is the assigned mechanic's or, before the match, the viewer's own. */
function selectJobViews(db: Database) {
  return db
    .select(jobViewSelection)
    .from(jobs)
    .innerJoin(airports, eq(airports.icao, jobs.airportIcao))
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, jobs.operatorId))
    .innerJoin(
      operators,
      eq(operators.id, selectPrimaryMemberId(jobs.operatorId)),
    )
    .innerJoin(onSiteUsers, eq(onSiteUsers.id, jobs.onSiteUserId))
    .leftJoin(mechanics, eq(mechanics.id, jobs.mechanicId))
    .leftJoin(
      mechanicProfiles,
      eq(
        mechanicProfiles.userId,
        sql`coalesce(${jobs.mechanicId}, ${viewerIdPlaceholder})`,
      ),
    )
    .leftJoin(previousJobs, eq(previousJobs.id, jobs.previousJobId))
    .leftJoin(formerMechanics, eq(formerMechanics.id, previousJobs.mechanicId))
    .leftJoin(jobLocations, eq(jobLocations.jobId, jobs.id));
}

export type JobViewRow = Awaited<ReturnType<typeof selectJobViews>>[number];

/** Selects what `createJobView` needs, newest job first. It takes `JobViewParameters` and those of `condition`. */
export function prepareJobViewQuery(
  db: Database,
  statementName: string,
  condition: SQL | undefined,
): PreparedQuery<Record<string, unknown>, JobViewRow[]> {
  return selectJobViews(db)
    .where(condition)
    .orderBy(newestJobFirst)
    .limit(rowLimitPlaceholder)
    .prepare(statementName);
}
