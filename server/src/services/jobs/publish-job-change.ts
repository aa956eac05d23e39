import { sql } from "drizzle-orm";
import type { Emitter } from "../../emitter.ts";
import { jobViewers } from "../../db/schema/alerts.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import type { JobStatusEvent } from "../../domain/jobs/schemas.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";

const includeCandidates = sql.placeholder("includeCandidates");

const recipientIds = sql`${jobs.operatorId} || array(
  select ${mechanicProfiles.userId} from ${mechanicProfiles}
  where ${mechanicProfiles.status} = 'approved' and ${mechanicProfiles.userId} = any(${jobs.mechanicId} || array(
    select ${notifications.userId} from ${notifications}
    where ${includeCandidates} and ${notifications.jobId} = ${jobs.id} and ${notifications.type} = 'job_alert'
    union all
    select ${jobViewers.mechanicId} from ${jobViewers}
    where ${includeCandidates} and ${jobViewers.jobId} = ${jobs.id}
  ))
)`;

/**
 * What an update of `jobs` returns for `publishJobChange`. The recipients are the job's parties.
 * Executing it with `includeCandidates` true adds the mechanics who were alerted to the job or opened
 * it, whose screens must show its new budget or that it is no longer available.
 */
export const jobChangeSelection = {
  id: jobs.id,
  status: jobs.status,
  version: jobs.version,
  expiresAt: jobs.expiresAt,
  recipientIds: sql<string[]>`to_json(${recipientIds})`,
};

interface JobChange extends Pick<
  JobRow,
  "id" | "status" | "version" | "expiresAt"
> {
  recipientIds: string[];
}

export function publishJobChange(
  emitToUsers: Emitter["emitToUsers"],
  change: JobChange,
  now: Date,
): void {
  const event: JobStatusEvent = {
    jobId: change.id,
    status: getEffectiveStatus(change, now),
    version: change.version,
  };
  emitToUsers(change.recipientIds, "job:status", event);
}
