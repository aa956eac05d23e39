import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments, type PaymentStatus } from "../../db/schema/payments.ts";
import { reviews } from "../../db/schema/reviews.ts";
import { users } from "../../db/schema/users.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { isJobParticipant } from "../../domain/jobs/participants.ts";
import { createNotFoundError } from "../../errors.ts";
import { selectPrimaryMemberId } from "../accounts/account-members.ts";
import { hasOtherMembers } from "../accounts/team-conditions.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";
import { hasOpenOperatorReport } from "../payments/unpaid-jobs.ts";

/** Drizzle drops the table names from a selected expression's own columns, but not from a nested expression's. */
function selectScalar<Value>(query: SQL): SQL<Value> {
  return sql<Value>`(${query})`;
}

/** `selectScalar` for a row that only a matched job can have. A posted job costs no lookup. */
function selectAfterMatch<Value>(query: SQL): SQL<Value | null> {
  return selectScalar(
    sql`case when ${jobs.status} <> 'posted' then (${query}) end`,
  );
}

/** The columns of `JobState`, for a query on `jobs`. */
export const jobStateSelection = {
  ...getTableColumns(jobs),
  hasMechanicAccess: selectScalar<boolean>(hasJobAccess(jobs.mechanicId)),
  isOperatorSuspended: selectScalar<boolean>(
    sql`select ${operatorAccounts.suspendReason} is not null from ${operatorAccounts} where ${operatorAccounts.id} = ${jobs.operatorId}`,
  ),
  hasDeletedParty: selectScalar<boolean>(
    sql`exists (select from ${users} where ${users.id} in (${selectPrimaryMemberId(jobs.operatorId)}, ${jobs.mechanicId}) and ${users.deletedAt} is not null)`,
  ),
  paymentStatus: selectAfterMatch<PaymentStatus>(
    sql`select ${payments.status} from ${payments} where ${payments.jobId} = ${jobs.id} and ${payments.status} <> 'failed'`,
  ),
  confirmationUrl: selectScalar<string | null>(
    sql`case when ${jobs.status} = 'done' then (select ${payments.confirmationUrl} from ${payments} where ${payments.jobId} = ${jobs.id} and ${payments.status} = 'pending') end`,
  ),
  isDisputed: selectScalar<boolean>(
    sql`case when ${jobs.status} = 'done' then ${hasOpenOperatorReport} else false end`,
  ),
  pendingChangeRequestId: selectAfterMatch<string>(
    sql`select ${changeRequests.id} from ${changeRequests} where ${changeRequests.jobId} = ${jobs.id} and ${changeRequests.status} = 'pending'`,
  ),
  changeRequestCount: selectScalar<number>(
    sql`select count(*)::integer from ${changeRequests} where ${changeRequests.jobId} = ${jobs.id}`,
  ),
  hasTeam: selectScalar<boolean>(hasOtherMembers(jobs.operatorId)),
  reviewStars: selectAfterMatch<number>(
    sql`select ${reviews.stars} from ${reviews} where ${reviews.jobId} = ${jobs.id}`,
  ),
};

const jobStateQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ jobId: string }>) =>
    db
      .select(jobStateSelection)
      .from(jobs)
      .where(eq(jobs.id, placeholder("jobId")))
      .prepare("get_job_state"),
);

/** Checks no access. */
export async function getJobState(
  db: Database,
  jobId: string,
): Promise<JobState> {
  const [job] = await jobStateQuery(db).execute({ jobId });
  if (!job) {
    throw createNotFoundError("Job");
  }

  return job;
}

/** Throws 404 unless `actor` is a participant. */
export async function getJobAsParty(
  db: Database,
  jobId: string,
  actor: Actor,
): Promise<JobState> {
  const job = await getJobState(db, jobId);
  if (!isJobParticipant(job, actor)) {
    throw createNotFoundError("Job");
  }

  return job;
}
