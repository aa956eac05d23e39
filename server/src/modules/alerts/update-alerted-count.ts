import { and, countDistinct, eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";

async function countAlertedMechanics(
  db: Database,
  jobId: string,
): Promise<number> {
  const rows = await db
    .select({ mechanicCount: countDistinct(notifications.userId) })
    .from(notifications)
    .where(
      and(eq(notifications.jobId, jobId), eq(notifications.type, "job_alert")),
    );
  return getFirstRow(rows).mechanicCount;
}

/** Call it after the alerts are committed, so that the last of several concurrent calls counts them all. */
export function updateAlertedCount(
  context: ServerContext,
  jobId: string,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const job = await lockJob(transaction.db, jobId);
    const mechanicCount = await countAlertedMechanics(transaction.db, jobId);

    // Deleting an account deletes its alerts, which must not lower the count.
    await updateJob(transaction, job, {
      alertedMechanicCount: Math.max(
        mechanicCount,
        job.alertedMechanicCount ?? mechanicCount,
      ),
    });
  });
}
