import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { incidentReports } from "../../db/schema/incident-reports.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { createConflictError } from "../../errors.ts";
import { recordAuditEvent } from "../../services/audit/record-audit-event.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { getIncidentReport } from "../../views/incident-reports/list-incident-reports.ts";
import type { IncidentReport } from "../../views/incident-reports/schemas.ts";

function assertUnresolved(report: IncidentReport): void {
  if (report.resolvedAt !== null) {
    throw createConflictError(
      "incident_report_resolved",
      "This report was already resolved, so your note was not sent",
      `incident report ${report.id} was resolved with a different note`,
    );
  }
}

async function markReportResolved(
  { db, now }: Transaction,
  reportId: string,
  note: string,
): Promise<void> {
  await db
    .update(incidentReports)
    .set({ resolutionNote: note, resolvedAt: now })
    .where(eq(incidentReports.id, reportId));
}

export async function resolveIncidentReport(
  context: ServerContext,
  dispatcher: Actor,
  reportId: string,
  note: string,
): Promise<IncidentReport> {
  const { jobId } = await getIncidentReport(context.db, reportId);

  await runInTransaction(context, async (transaction) => {
    const job = await lockJob(transaction.db, jobId);

    // The report can be resolved until the job is locked, so it is read again.
    const report = await getIncidentReport(transaction.db, reportId);
    const isRepeatedRequest = report.resolutionNote === note;
    if (isRepeatedRequest) {
      return;
    }
    assertUnresolved(report);

    await markReportResolved(transaction, reportId, note);
    await updateJob(transaction, job);
    await recordJobEvent(transaction, jobId, {
      type: "incident_resolved",
      actorId: dispatcher.id,
      incidentReportId: reportId,
    });
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: "resolve_incident_report",
      jobId,
      reason: note,
    });
    await notifyUsers(transaction, [report.reporterId], {
      type: "incident_resolved",
      jobId,
      title: `Report resolved: ${formatJobLabel(job)}`,
      body: note,
    });
  });

  return getIncidentReport(context.db, reportId);
}
