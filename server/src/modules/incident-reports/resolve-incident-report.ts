import { and, eq, isNull } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { recordAuditEvent } from "../../services/audit/record-audit-event.ts";
import type { Actor } from "../../actor.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { getIncidentReport } from "../../views/incident-reports/list-incident-reports.ts";
import type { IncidentReport } from "../../views/incident-reports/schemas.ts";
import { incidentReports } from "../../db/schema/incident-reports.ts";

export async function resolveIncidentReport(
  context: ServerContext,
  dispatcher: Actor,
  reportId: string,
  note: string,
): Promise<IncidentReport> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { jobId, reporterId } = await getIncidentReport(db, reportId);
    const job = await lockJob(db, jobId);

    const { rowCount } = await db
      .update(incidentReports)
      .set({ resolutionNote: note, resolvedAt: now })
      .where(
        and(
          eq(incidentReports.id, reportId),
          isNull(incidentReports.resolvedAt),
        ),
      );
    if (rowCount === 0) {
      return;
    }

    await updateJob(transaction, job);
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: "resolve_incident_report",
      jobId,
      reason: note,
    });

    await notifyUsers(transaction, [reporterId], {
      type: "incident_resolved",
      jobId,
      title: `Dispatch replied: ${formatJobLabel(job)}`,
      body: note,
    });
  });

  const report = await getIncidentReport(context.db, reportId);
  if (report.resolutionNote !== note) {
    throw createConflictError(
      "incident_report_resolved",
      "This report was already resolved, so your note was not sent",
      `incident report ${reportId} was resolved with a different note`,
    );
  }

  return report;
}
