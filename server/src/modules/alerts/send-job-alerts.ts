import { sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import { getEffectiveStatus } from "../jobs/lifecycle.ts";
import { getJobRow, lockJob } from "../jobs/queries.ts";
import { updateJob } from "../jobs/writes/update-job.ts";
import { findOnDutyMechanicIds } from "../mechanics/eligibility.ts";
import { storeNotifications } from "../notifications/queries.ts";
import { notifications } from "../notifications/tables.ts";
import { createAlertContent } from "./alert-content.ts";

const alertedMechanicCountQuery = definePreparedQuery((db) =>
  db
    .select({
      alertedMechanicCount: sql<number>`count(distinct ${notifications.userId})::integer`,
    })
    .from(notifications)
    .where(
      sql`${notifications.jobId} = ${sql.placeholder("jobId")} and ${notifications.type} = 'job_alert'`,
    )
    .prepare("count_alerted_mechanics"),
);

export async function sendJobAlerts(
  context: ServerContext,
  { jobId, alertRound }: TaskPayloads["send_job_alerts"],
): Promise<void> {
  const job = await getJobRow(context.db, jobId);
  if (
    getEffectiveStatus(job, context.clock.now()) !== "posted" ||
    job.alertRound !== alertRound
  ) {
    return;
  }

  const content = createAlertContent(job);
  const mechanicIds = await findOnDutyMechanicIds(context.db, {
    lat: job.airportLat,
    lng: job.airportLng,
    requiredQualifications: job.requiredQualifications,
  });

  // Emitting before the insert shortens the time to the alert. The app ignores a repeated alert.
  context.emitter.emitToUsers(mechanicIds, "notification:new", content);

  await runInTransaction(context, async (transaction) => {
    const lockedJob = await lockJob(transaction.db, jobId);
    await storeNotifications(
      transaction.db,
      mechanicIds,
      content,
      transaction.now,
    );

    const counts = getFirstRow(
      await alertedMechanicCountQuery(transaction.db).execute({ jobId }),
    );
    await updateJob(transaction, lockedJob, counts);
  });
}
