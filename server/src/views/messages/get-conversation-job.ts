import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { createNotFoundError } from "../../errors.ts";
import { jobStateSelection } from "../../services/jobs/get-job-state.ts";
import type { ConversationJob } from "../../services/messages/find-conversation-key.ts";

const conversationJobQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ jobId: string }>) =>
    db
      .select({
        id: jobs.id,
        status: jobs.status,
        expiresAt: jobs.expiresAt,
        operatorId: jobs.operatorId,
        mechanicId: jobs.mechanicId,
        hasMechanicAccess: jobStateSelection.hasMechanicAccess,
        hasTeam: jobStateSelection.hasTeam,
      })
      .from(jobs)
      .where(eq(jobs.id, placeholder("jobId")))
      .prepare("get_conversation_job"),
);

/** The part of `JobState` that a message list needs. Checks no access. */
export async function getConversationJob(
  db: Database,
  jobId: string,
): Promise<ConversationJob & { hasTeam: boolean }> {
  const [job] = await conversationJobQuery(db).execute({ jobId });
  if (!job) {
    throw createNotFoundError("Job");
  }

  return job;
}
