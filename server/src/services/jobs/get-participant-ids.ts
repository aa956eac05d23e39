import { eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { getJobParticipants } from "../../domain/jobs/participants.ts";
import { listMemberIds } from "../accounts/account-members.ts";
import { jobStateSelection } from "./get-job-state.ts";

export interface ParticipantIds {
  operatorIds: string[];
  /** At most one. */
  mechanicIds: string[];
}

const participationQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ jobId: string }>) =>
    db
      .select({
        operatorId: jobs.operatorId,
        mechanicId: jobs.mechanicId,
        hasMechanicAccess: jobStateSelection.hasMechanicAccess,
      })
      .from(jobs)
      .where(eq(jobs.id, placeholder("jobId")))
      .prepare("get_job_participation"),
);

/** The users behind `getJobParticipants`, as they are at this point of the caller's transaction. */
export async function getParticipantIds(
  db: Database,
  jobId: string,
): Promise<ParticipantIds> {
  const job = getFirstRow(await participationQuery(db).execute({ jobId }));
  const { accountId, mechanicId } = getJobParticipants(job);

  return {
    operatorIds: await listMemberIds(db, accountId),
    mechanicIds: mechanicId === null ? [] : [mechanicId],
  };
}

export async function listParticipantIds(
  db: Database,
  jobId: string,
): Promise<string[]> {
  const { operatorIds, mechanicIds } = await getParticipantIds(db, jobId);
  return [...operatorIds, ...mechanicIds];
}
