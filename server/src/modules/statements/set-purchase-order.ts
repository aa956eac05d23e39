import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { getJobAsParty } from "../../services/jobs/get-job-state.ts";

/** It is not part of the job's view or terms, so the job's version stays. It can be corrected after payment. */
export async function setPurchaseOrder(
  db: Database,
  operator: Actor,
  jobId: string,
  purchaseOrder: string | null,
): Promise<void> {
  const job = await getJobAsParty(db, jobId, operator);

  await db.update(jobs).set({ purchaseOrder }).where(eq(jobs.id, job.id));
}
