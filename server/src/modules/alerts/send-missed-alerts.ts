import { and, eq, getTableColumns, notExists } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createAlertContent } from "../../domain/notifications/alert-content.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import { isAvailableToMechanic } from "../../services/jobs/job-conditions.ts";
import { storeNotifications } from "../../services/notifications/store-notifications.ts";

function listMissedJobs(
  db: Database,
  mechanicId: string,
  now: Date,
): Promise<JobRow[]> {
  const currentRoundAlerts = db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.type, "job_alert"),
        eq(notifications.jobId, jobs.id),
        eq(notifications.userId, mechanicId),
        eq(notifications.alertRound, jobs.alertRound),
      ),
    );

  return db
    .select(getTableColumns(jobs))
    .from(mechanicProfiles)
    .innerJoin(jobs, isAvailableToMechanic(now))
    .where(
      and(
        eq(mechanicProfiles.userId, mechanicId),
        mechanicProfiles.onDuty,
        notExists(currentRoundAlerts),
      ),
    )
    .orderBy(jobs.createdAt);
}

async function sendMissedAlert(
  context: ServerContext,
  mechanicId: string,
  job: JobRow,
): Promise<void> {
  const content = createAlertContent(job);
  context.emitter.emitToUsers([mechanicId], "notification:new", content);

  // A retry skips a stored alert, so the task that counts it is committed with it.
  await runInTransaction(context, async (transaction) => {
    await storeNotifications(transaction, [mechanicId], content);
    await enqueueTasks(transaction.db, "update_alerted_count", [
      { jobId: job.id },
    ]);
  });
}

/** Alerts a mechanic who has come on duty to the posted jobs whose current round did not reach them. */
export async function sendMissedAlerts(
  context: ServerContext,
  { mechanicId }: TaskPayloads["send_missed_alerts"],
): Promise<void> {
  const missedJobs = await listMissedJobs(
    context.db,
    mechanicId,
    context.clock.now(),
  );

  for (const job of missedJobs) {
    await sendMissedAlert(context, mechanicId, job);
  }
}
