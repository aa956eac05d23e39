import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { jobs } from "../../../db/schema/jobs.ts";
import {
  ATTENTION_REASONS_WORST_FIRST,
  type AttentionReason,
} from "./schemas.ts";

type AttentionSelection = {
  jobId: SQL.Aliased<string>;
  reason: SQL.Aliased<AttentionReason>;
  rank: SQL.Aliased<number>;
  since: SQL.Aliased<Date>;
};

/** The columns of one branch of the attention union. */
export function createSelection(
  reason: AttentionReason,
  jobId: SQLWrapper,
  since: SQLWrapper,
): AttentionSelection {
  const rank = ATTENTION_REASONS_WORST_FIRST.indexOf(reason);

  return {
    jobId: sql<string>`${jobId}`.as("job_id"),
    reason: sql<AttentionReason>`${reason}::text`.as("reason"),
    rank: sql<number>`${rank}::integer`.as("rank"),
    since: sql`${since}`.mapWith(jobs.createdAt).as("since"),
  };
}
