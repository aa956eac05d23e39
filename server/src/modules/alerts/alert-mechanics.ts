import { sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { lockJob } from "../jobs/queries.ts";
import type { JobRow } from "../jobs/tables.ts";
import { updateJob } from "../jobs/writes/update-job.ts";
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

/** Sends the alert of the job's current round, and updates its `alertedMechanicCount`. */
export async function alertMechanics(
  context: ServerContext,
  job: JobRow,
  mechanicIds: string[],
): Promise<void> {
  const content = createAlertContent(job);

  // Emitting before the insert shortens the time to the alert. The app ignores a repeated alert.
  context.emitter.emitToUsers(mechanicIds, "notification:new", content);

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const lockedJob = await lockJob(db, job.id);
    await storeNotifications(db, mechanicIds, content, now);

    const counts = getFirstRow(
      await alertedMechanicCountQuery(db).execute({ jobId: job.id }),
    );
    await updateJob(transaction, lockedJob, counts);
  });
}
