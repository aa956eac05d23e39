import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { packColumns } from "../../db/packed-columns.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { isJobParty } from "../../domain/jobs/job-access.ts";
import { selectOtherPartyId } from "../../services/jobs/job-conditions.ts";
import { createStatusConflictError } from "../../domain/jobs/action-checks.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import {
  mechanicProfiles,
  type MechanicStatus,
} from "../../db/schema/mechanics.ts";
import { selectActiveUser } from "../../services/users/queries.ts";
import { users } from "../../db/schema/users.ts";

const chatJobSelection = {
  id: jobs.id,
  status: jobs.status,
  operatorId: jobs.operatorId,
  mechanicId: jobs.mechanicId,
  tailNumber: jobs.tailNumber,
  airportCode: jobs.airportCode,
  paidAt: jobs.paidAt,
};

interface ChatRow {
  job: Pick<JobRow, keyof typeof chatJobSelection>;
  mechanicStatus: MechanicStatus | null;
  actorName: string;
  hasDeletedParty: boolean;
}

/** A job's chat, as seen by one of its two parties. */
export interface Chat extends ChatRow {
  otherParty: Actor;
}

function selectChat(db: Database) {
  return db
    .select({
      job: packColumns(chatJobSelection),
      mechanicStatus: mechanicProfiles.status,
      actorName: users.displayName,
      hasDeletedParty: sql<boolean>`not exists (${selectActiveUser(selectOtherPartyId(sql.placeholder("actorId")))})`,
    })
    .from(jobs)
    .innerJoin(users, eq(users.id, sql.placeholder("actorId")))
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, jobs.mechanicId))
    .where(eq(jobs.id, sql.placeholder("jobId")));
}

const chatQuery = definePreparedQuery((db) =>
  selectChat(db).prepare("get_chat"),
);

const lockChatQuery = definePreparedQuery((db) =>
  selectChat(db).for("no key update", { of: jobs }).prepare("lock_chat"),
);

function assertVisible(
  row: ChatRow | undefined,
  actor: Actor,
): asserts row is ChatRow {
  if (!row || !isJobParty(row.job, row.mechanicStatus, actor)) {
    throw createNotFoundError("Job");
  }
}

/** Throws 404 unless `actor` is a party to the job. */
export async function assertChatAccess(
  db: Database,
  jobId: string,
  actor: Actor,
): Promise<void> {
  const [row] = await chatQuery(db).execute({ jobId, actorId: actor.id });
  assertVisible(row, actor);
}

/** Locks the job. Throws 404 unless `actor` is a party to it, and 409 if it was never matched. */
export async function lockChat(
  db: Database,
  jobId: string,
  actor: Actor,
): Promise<Chat> {
  const [row] = await lockChatQuery(db).execute({ jobId, actorId: actor.id });
  assertVisible(row, actor);

  const { operatorId, mechanicId, status } = row.job;
  if (mechanicId === null) {
    throw createStatusConflictError(status, `job ${jobId} has no mechanic`);
  }

  return {
    ...row,
    otherParty:
      actor.id === operatorId
        ? { id: mechanicId, role: "mechanic", accountId: null }
        : { id: operatorId, role: "operator", accountId: operatorId },
  };
}
