import { sql } from "drizzle-orm";
import { definePreparedQuery } from "../../../db/prepared-query.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { jobViewers } from "../../alerts/tables.ts";
import { mechanicProfiles } from "../../mechanics/tables.ts";
import { notifications } from "../../notifications/tables.ts";
import { getEffectiveStatus } from "../lifecycle.ts";
import type { JobStatusEvent } from "../schemas.ts";
import type { JobRow } from "../tables.ts";

const recipientMechanicsQuery = definePreparedQuery((db) => {
  const jobId = sql.placeholder("jobId");
  const includeCandidates = sql.placeholder("includeCandidates");

  return db
    .select({ userId: mechanicProfiles.userId })
    .from(mechanicProfiles)
    .where(
      sql`${mechanicProfiles.status} = 'approved' and ${mechanicProfiles.userId} = any(array(
        select ${sql.placeholder("mechanicId")}::uuid
        union all
        select ${notifications.userId} from ${notifications}
        where ${includeCandidates} and ${notifications.jobId} = ${jobId} and ${notifications.type} = 'job_alert'
        union all
        select ${jobViewers.mechanicId} from ${jobViewers} where ${includeCandidates} and ${jobViewers.jobId} = ${jobId}
      ))`,
    )
    .prepare("find_job_event_recipients");
});

/**
 * Emits `job:status` to the job's parties. `includeCandidates` adds the mechanics who were alerted
 * to the job or opened it, whose screens must show its new budget or that it is no longer available.
 */
export async function publishJobChange(
  transaction: Transaction,
  job: Pick<
    JobRow,
    "id" | "status" | "version" | "expiresAt" | "operatorId" | "mechanicId"
  >,
  { includeCandidates }: { includeCandidates: boolean },
): Promise<void> {
  const mechanics =
    job.mechanicId !== null || includeCandidates
      ? await recipientMechanicsQuery(transaction.db).execute({
          jobId: job.id,
          mechanicId: job.mechanicId,
          includeCandidates,
        })
      : [];

  const event: JobStatusEvent = {
    jobId: job.id,
    status: getEffectiveStatus(job, transaction.now),
    version: job.version,
  };
  transaction.emitAfterCommit(
    [job.operatorId, ...mechanics.map((mechanic) => mechanic.userId)],
    "job:status",
    event,
  );
}
