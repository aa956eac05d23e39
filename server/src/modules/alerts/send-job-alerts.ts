import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { TaskAttempt } from "../../queue/define-task.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import {
  isJobPosted,
  jobPosition,
} from "../../services/jobs/job-conditions.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { isMechanicAlertable } from "../../services/mechanics/eligibility.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { sendDeliveries } from "../../services/notifications/deliver-notifications.ts";
import { findDeliveries } from "../../services/notifications/find-deliveries.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { alertJobSelection, createAlertContent } from "./alert-content.ts";
import { storeAlerts } from "./store-alerts.ts";
import { updateAlertedCount } from "./update-alerted-count.ts";

type AlertRound = TaskPayloads["send_job_alerts"];

const alertableMechanicIds = sql`array(
  select ${mechanicProfiles.userId} from ${mechanicProfiles}
  where ${isMechanicAlertable(jobPosition, jobs.requiredQualifications)}
)`;

/** Returns no row once the job is no longer posted, or a later round has started. */
const currentRoundQuery = definePreparedQuery((db) =>
  db
    .select({
      ...alertJobSelection,
      mechanicIds: sql<string[]>`to_json(${alertableMechanicIds})`,
    })
    .from(jobs)
    .where(
      and(
        eq(jobs.id, sql.placeholder("jobId")),
        eq(jobs.alertRound, sql.placeholder("alertRound")),
        isJobPosted(),
      ),
    )
    .prepare("find_current_alert_round"),
);

async function listAlertIds(
  db: Database,
  { jobId, alertRound }: AlertRound,
): Promise<string[]> {
  const rows = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        eq(notifications.type, "job_alert"),
        eq(notifications.jobId, jobId),
        eq(notifications.alertRound, alertRound),
      ),
    );

  return rows.map((row) => row.id);
}

/** Emits, stores, then pushes the alerts of one round. A retry repeats each step, so it needs no transaction. */
export async function sendJobAlerts(
  context: ServerContext,
  round: AlertRound,
  { attemptNumber }: TaskAttempt,
): Promise<void> {
  const { db, emitter } = context;
  const now = context.clock.now();

  const [job] = await currentRoundQuery(db).execute({ now, ...round });
  if (!job) {
    // An earlier attempt can have stored alerts and failed before it counted them.
    if (attemptNumber > 1) {
      await updateAlertedCount(context, round.jobId);
    }
    return;
  }

  // Emitting before the insert shortens the time to the alert. The app ignores a repeated alert.
  const content = createAlertContent(job);
  emitter.emitToUsers(job.mechanicIds, "notification:new", content);

  const newDeliveries = await storeAlerts(db, job.mechanicIds, content, now);
  await updateAlertedCount(context, job.id);

  // An earlier attempt can have stored alerts and failed before it pushed them.
  const deliveries =
    attemptNumber === 1
      ? newDeliveries
      : await findDeliveries(context, await listAlertIds(db, round));
  await sendDeliveries(context, deliveries);
}
