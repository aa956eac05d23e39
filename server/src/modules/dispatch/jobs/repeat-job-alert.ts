import { and, eq, gt } from "drizzle-orm";
import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import { auditEvents } from "../../../db/schema/audit.ts";
import { runInTransaction, type Transaction } from "../../../db/transaction.ts";
import { assertActionAllowed } from "../../../domain/jobs/allowed-actions.ts";
import { assertJobUnchanged } from "../../../domain/jobs/expected-version.ts";
import { startAlertRound } from "../../../services/alerts/start-alert-round.ts";
import { recordAuditEvent } from "../../../services/audit/record-audit-event.ts";
import { recordJobEvent } from "../../../services/job-events/record-job-event.ts";
import { lockJob } from "../../../services/jobs/lock-job.ts";
import { addMilliseconds, MINUTE_MS } from "../../../utils/time.ts";
import { getAlertReach } from "../../../views/dispatch/jobs/get-alert-reach.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import type { RepeatedAlert } from "../../../views/dispatch/jobs/schemas.ts";
import type { RepeatJobAlertInput } from "./schemas.ts";

const MIN_REPEAT_INTERVAL_MS = MINUTE_MS;

async function isRecentlyRepeated(
  { db, now }: Transaction,
  jobId: string,
): Promise<boolean> {
  const eventCount = await db.$count(
    auditEvents,
    and(
      eq(auditEvents.jobId, jobId),
      eq(auditEvents.action, "alert_again"),
      gt(auditEvents.createdAt, addMilliseconds(now, -MIN_REPEAT_INTERVAL_MS)),
    ),
  );

  return eventCount > 0;
}

/** A resent request, or a second dispatcher's, starts no round within `MIN_REPEAT_INTERVAL_MS`. */
export async function repeatJobAlert(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  { expectedVersion }: RepeatJobAlertInput,
): Promise<RepeatedAlert> {
  const isSent = await runInTransaction(context, async (transaction) => {
    const job = await lockJob(transaction.db, jobId);
    assertActionAllowed("alert_again", job, dispatcher, transaction.now);
    assertJobUnchanged(job, expectedVersion);

    if (await isRecentlyRepeated(transaction, jobId)) {
      return false;
    }

    await startAlertRound(transaction, job);
    await recordJobEvent(transaction, jobId, {
      type: "alerted_again",
      actorId: dispatcher.id,
    });
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: "alert_again",
      jobId,
    });
    return true;
  });

  return {
    ...(await getDispatchJob(context, dispatcher, jobId)),
    alertResult: { isSent, ...(await getAlertReach(context, jobId)) },
  };
}
