import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import {
  hasNotDeclined,
  isJobPosted,
  isNotFormerMechanic,
  jobPosition,
} from "../../services/jobs/job-conditions.ts";
import { isMechanicAlertable } from "../../services/mechanics/eligibility.ts";

type RoundParameters = { jobId: string; alertRound: number; now: Date };

const alertableMechanicIds = sql`array(
  select ${mechanicProfiles.userId} from ${mechanicProfiles}
  where ${isMechanicAlertable(jobPosition, jobs.requiredQualifications)}
    and ${isNotFormerMechanic}
    and ${hasNotDeclined}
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
  return round;
}
