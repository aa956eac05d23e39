import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobInvitations } from "../../db/schema/alerts.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import {
  isEligibleForJob,
  isJobPosted,
  jobPosition,
} from "../jobs/job-conditions.ts";
import { isOnDutyNear } from "../mechanics/eligibility.ts";

type RoundParameters = { jobId: string; alertRound: number; now: Date };

// Each half of the union has its own index. An invited mechanic can be in both.
const alertableMechanicIds = sql`array(
  select ${mechanicProfiles.userId} from ${mechanicProfiles}
  where ${isOnDutyNear(jobPosition)} and ${isEligibleForJob}
  union all
  select ${mechanicProfiles.userId} from ${jobInvitations}
  join ${mechanicProfiles} on ${mechanicProfiles.userId} = ${jobInvitations.mechanicId}
  where ${jobInvitations.jobId} = ${jobs.id} and ${mechanicProfiles.onDuty} and ${isEligibleForJob}
)`;

const currentRoundQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<RoundParameters>) =>
    db
      .select({
        job: jobs,
        mechanicIds: sql<string[]>`to_json(${alertableMechanicIds})`,
      })
      .from(jobs)
      .where(
        and(
          eq(jobs.id, placeholder("jobId")),
          eq(jobs.alertRound, placeholder("alertRound")),
          isJobPosted(placeholder("now")),
        ),
      )
      .prepare("find_current_alert_round"),
);

/** The job and the mechanics to alert. Undefined once the job is no longer posted, or a later round has started. */
export async function findCurrentRound(
  db: Database,
  parameters: RoundParameters,
): Promise<{ job: JobRow; mechanicIds: string[] } | undefined> {
  const [round] = await currentRoundQuery(db).execute(parameters);
  return round && { ...round, mechanicIds: [...new Set(round.mechanicIds)] };
}
