import {
  and,
  eq,
  gt,
  inArray,
  lte,
  or,
  sql,
  type Placeholder,
  type SQL,
} from "drizzle-orm";
import { isWithinLatitudeBand, type SqlPosition } from "../../db/geography.ts";
import { jobInvitations } from "../../db/schema/alerts.ts";
import { jobDeclines } from "../../db/schema/declines.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { ARRIVAL_OVERDUE_AFTER_MS } from "../../domain/jobs/arrival.ts";
import {
  ACTIVE_STATUSES,
  BEFORE_ARRIVAL_STATUSES,
  IN_PROGRESS_STATUSES,
} from "../../domain/jobs/lifecycle.ts";
import { addMilliseconds } from "../../utils/time.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";
import {
  basePosition,
  isMechanicQualified,
  isNotBlocked,
  isWithinRadius,
} from "../mechanics/eligibility.ts";

export const jobPosition: SqlPosition = {
  lat: jobs.airportLat,
  lng: jobs.airportLng,
};

/** False for a joined `mechanicProfiles` row whose mechanic left an earlier job of the replacement chain. */
const isNotFormerMechanic = sql`${mechanicProfiles.userId} <> all(${jobs.formerMechanicIds})`;

/** False for a joined `mechanicProfiles` row whose mechanic declined the job at its current budget and mode. */
const hasNotDeclined = sql`${mechanicProfiles.userId} <> all(array(
  select ${jobDeclines.mechanicId} from ${jobDeclines} where ${jobDeclines.jobId} = ${jobs.id}
))`;

/** In this form a list of one mechanic's jobs reads the invitations once. */
export const isInvitedToJob = sql<boolean>`${jobs.id} = any(array(
  select ${jobInvitations.jobId} from ${jobInvitations}
  where ${jobInvitations.mechanicId} = ${mechanicProfiles.userId}
))`;

/** The part of `isEligibleForJob` that an invitation does not override. */
export const isQualifiedForJob = sql<boolean>`(
  ${isMechanicQualified(jobs.requiredQualifications)}
  and ${isNotFormerMechanic}
  and ${isNotBlocked(jobs.operatorId)}
)`;

/** The one definition of "eligible", as a condition on a query that joins `jobs` and `mechanicProfiles`. */
export const isEligibleForJob = sql<boolean>`(
  (${isWithinRadius(jobPosition)} or ${isInvitedToJob})
  and ${isQualifiedForJob}
  and ${hasNotDeclined}
)`;

/** The SQL counterpart of `getEffectiveStatus` returning "posted". */
export function isJobPosted(now: Date | Placeholder): SQL {
  // A literal status lets a prepared statement use the partial indexes on posted jobs.
  return sql`(${jobs.status} = 'posted' and ${gt(jobs.expiresAt, now)})`;
}

/** True for every job within the radius of the joined `mechanicProfiles` row. An index can evaluate it. */
export const isJobInLatitudeBand = isWithinLatitudeBand(
  jobPosition,
  basePosition,
  mechanicProfiles.radiusNm,
);

/** The posted jobs for which the joined `mechanicProfiles` row is eligible. */
export function isAvailableToMechanic(
  now: Date | Placeholder,
): SQL | undefined {
  return and(
    isJobPosted(now),
    or(isJobInLatitudeBand, isInvitedToJob),
    isEligibleForJob,
  );
}

// A prepared statement can use the partial indexes on status only when the values are literals.
export const isJobInProgress = inArray(
  jobs.status,
  IN_PROGRESS_STATUSES,
).inlineParams();

/** Includes a posted job whose expiry task has not run yet. */
export const hasActiveStatus = inArray(
  jobs.status,
  ACTIVE_STATUSES,
).inlineParams();

export function isReturnOverdue(now: Date): SQL | undefined {
  return and(
    eq(jobs.status, "working"),
    lte(jobs.returnAt, addMilliseconds(now, -ARRIVAL_OVERDUE_AFTER_MS)),
  );
}

export function isArrivalOverdue(now: Date): SQL | undefined {
  return and(
    inArray(jobs.status, BEFORE_ARRIVAL_STATUSES),
    lte(jobs.etaAt, addMilliseconds(now, -ARRIVAL_OVERDUE_AFTER_MS)),
  );
}

/**
 * The replacement stands for this job in the operator's lists. A replaced job that was not cancelled
 * is listed again once it is done, or its mechanic is reinstated.
 */
export const isJobSuperseded = sql<boolean>`(${jobs.nextJobId} is not null and (
  ${jobs.status} = 'cancelled' or (${jobs.doneAt} is null and not ${hasJobAccess(jobs.mechanicId)})
))`;
