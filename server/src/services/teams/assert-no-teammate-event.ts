import { and, desc, eq, or, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { jobEvents } from "../../db/schema/job-events.ts";
import { users } from "../../db/schema/users.ts";
import { createConflictError } from "../../errors.ts";

const ACTION_PHRASES = {
  matched: "hired a mechanic for this job",
  cancelled: "cancelled this job",
  change_approved: "approved this change",
  change_declined: "declined this change",
  payment_started: "submitted the payment for this job",
};

type ConflictingType = keyof typeof ACTION_PHRASES;

/** Matches an event whose payload has these values. */
interface EventPattern {
  type: ConflictingType;
  changeRequestId?: string;
}

export function createTeammateConflictError(
  teammateName: string,
  actionPhrase: string,
): Error {
  return createConflictError(
    "teammate_acted",
    `${teammateName} already ${actionPhrase}`,
  );
}

/** Throws a 409 that names the teammate, if the job's latest event that matches a pattern is another member's. */
export async function assertNoTeammateEvent(
  db: Database,
  actor: Actor,
  jobId: string,
  patterns: EventPattern[],
): Promise<void> {
  const [event] = await db
    .select({
      type: sql<ConflictingType>`${jobEvents.payload} ->> 'type'`,
      user: users,
    })
    .from(jobEvents)
    .leftJoin(users, eq(users.id, jobEvents.actorId))
    .where(
      and(
        eq(jobEvents.jobId, jobId),
        or(
          ...patterns.map(
            (pattern) =>
              sql`${jobEvents.payload} @> ${JSON.stringify(pattern)}`,
          ),
        ),
      ),
    )
    .orderBy(desc(jobEvents.id))
    .limit(1);

  if (event?.user?.role === "operator" && event.user.id !== actor.id) {
    throw createTeammateConflictError(
      event.user.displayName,
      ACTION_PHRASES[event.type],
    );
  }
}
