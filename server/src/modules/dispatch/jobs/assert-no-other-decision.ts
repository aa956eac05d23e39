import { and, eq, ne } from "drizzle-orm";
import type { Actor } from "../../../actor.ts";
import type { Database } from "../../../db/database.ts";
import { auditEvents } from "../../../db/schema/audit.ts";
import { users } from "../../../db/schema/users.ts";
import { createConflictError } from "../../../errors.ts";
import { createExcerpt } from "../../../utils/format.ts";

const DECISION_PHRASES = {
  close_job: "closed this job",
  complete_job: "marked this job done",
};

/** Throws a 409 that names another dispatcher who has already taken `action` on the job, and their reason. */
export async function assertNoOtherDecision(
  db: Database,
  jobId: string,
  dispatcher: Actor,
  action: keyof typeof DECISION_PHRASES,
): Promise<void> {
  const [decision] = await db
    .select({
      dispatcherId: users.id,
      dispatcherName: users.displayName,
      reason: auditEvents.reason,
    })
    .from(auditEvents)
    .innerJoin(users, eq(users.id, auditEvents.dispatcherId))
    .where(
      and(
        eq(auditEvents.jobId, jobId),
        eq(auditEvents.action, action),
        ne(auditEvents.dispatcherId, dispatcher.id),
      ),
    );
  if (!decision) {
    return;
  }

  const sentence = `${decision.dispatcherName} has already ${DECISION_PHRASES[action]}`;
  throw createConflictError(
    "job_changed",
    decision.reason === null
      ? `${sentence}.`
      : `${sentence}: ${createExcerpt(decision.reason)}`,
    `dispatcher ${decision.dispatcherId} has already taken ${action} on job ${jobId}`,
  );
}
