import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createAlertContent } from "../../domain/notifications/alert-content.ts";
import type { TaskAttempt } from "../../queue/task.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import { storeNotifications } from "../../services/notifications/store-notifications.ts";
import { findCurrentRound } from "../../services/alerts/find-current-round.ts";
import { updateAlertedCount } from "./update-alerted-count.ts";

/** A retry repeats each step: the app ignores a repeated alert, and a stored one is not stored again. */
export async function sendJobAlerts(
  context: ServerContext,
  { jobId, alertRound }: TaskPayloads["send_job_alerts"],
  { attemptNumber }: TaskAttempt,
): Promise<void> {
  const round = await findCurrentRound(context.db, {
    jobId,
    alertRound,
    now: context.clock.now(),
  });
  if (!round) {
    // An earlier attempt can have stored alerts and failed before it counted them.
    if (attemptNumber > 1) {
      await updateAlertedCount(context, jobId);
    }
    return;
  }

  // Emitting before the insert shortens the time to the alert.
  const content = createAlertContent(round.job);
  context.emitter.emitToUsers(round.mechanicIds, "notification:new", content);

  await runInTransaction(context, (transaction) =>
    storeNotifications(transaction, round.mechanicIds, content),
  );
  await updateAlertedCount(context, jobId);
}
