import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { enqueueTasks } from "../../queue/enqueue-tasks.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import { isAvailableToMechanic } from "../../services/jobs/job-conditions.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { notifications } from "../../db/schema/notifications.ts";
import {
  alertJobSelection,
  createAlertContent,
  type AlertJob,
} from "./alert-content.ts";
import { storeAlerts } from "./store-alerts.ts";

const hasNoAlertInCurrentRound = sql`not exists (
  select from ${notifications}
  where ${notifications.type} = 'job_alert' and ${notifications.jobId} = ${jobs.id}
    and ${notifications.userId} = ${mechanicProfiles.userId} and ${notifications.alertRound} = ${jobs.alertRound}
)`;

const missedJobsQuery = definePreparedQuery((db) =>
  db
    .select(alertJobSelection)
    .from(mechanicProfiles)
    .innerJoin(jobs, isAvailableToMechanic)
    .where(
      and(
        eq(mechanicProfiles.userId, sql.placeholder("mechanicId")),
        mechanicProfiles.onDuty,
        hasNoAlertInCurrentRound,
      ),
    )
    .orderBy(jobs.createdAt)
    .prepare("find_missed_jobs"),
);

async function sendMissedAlert(
  context: ServerContext,
  mechanicId: string,
  job: AlertJob,
): Promise<void> {
  const content = createAlertContent(job);
  context.emitter.emitToUsers([mechanicId], "notification:new", content);

  // A retry skips a stored alert, so the tasks that deliver and count it are committed with it.
  await runInTransaction(context, async ({ db, now }) => {
    const deliveries = await storeAlerts(db, [mechanicId], content, now);
    await enqueueTasks(
      db,
      "deliver_notifications",
      deliveries.map(({ notification }) => ({
        notificationIds: [notification.id],
      })),
    );
    await enqueueTasks(db, "update_alerted_count", [{ jobId: job.id }]);
  });
}

/** Alerts a mechanic who has come on duty to the posted jobs whose current round did not reach them. */
export async function sendMissedAlerts(
  context: ServerContext,
  { mechanicId }: TaskPayloads["send_missed_alerts"],
): Promise<void> {
  const missedJobs = await missedJobsQuery(context.db).execute({
    mechanicId,
    now: context.clock.now(),
  });

  for (const job of missedJobs) {
    await sendMissedAlert(context, mechanicId, job);
  }
}
