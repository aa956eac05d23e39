import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { assertSameRequest, hashRequest } from "../../utils/idempotency.ts";
import type { Actor } from "../../actor.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { notifyDispatchers } from "../../services/users/notify-dispatchers.ts";
import {
  getIncidentReport,
  isReportedBy,
} from "../../views/incident-reports/list-incident-reports.ts";
import type {
  IncidentReport,
  ReportIncidentInput,
} from "../../views/incident-reports/schemas.ts";
import { incidentReports } from "../../db/schema/incident-reports.ts";

/** Returns the report's id. */
async function createIncidentReport(
  transaction: Transaction,
  reporter: Actor,
  job: JobRow,
  input: ReportIncidentInput,
): Promise<string> {
  const [report] = await transaction.db
    .insert(incidentReports)
    .values({
      ...input,
      jobId: job.id,
      reporterId: reporter.id,
      requestHash: hashRequest(input),
      createdAt: transaction.now,
    })
    .onConflictDoNothing()
    .returning({ id: incidentReports.id });
  if (!report) {
    throw createConflictError(
      "incident_report_unresolved",
      "Dispatch is still working on your last report for this job",
      `user ${reporter.id} has an unresolved report on job ${job.id}`,
    );
  }

  await updateJob(transaction, job);
  await notifyDispatchers(transaction, {
    type: "incident_report",
    jobId: job.id,
    title: `Problem reported: ${formatJobLabel(job)}`,
    body: `The ${reporter.role} needs help from dispatch.`,
  });
  return report.id;
}

export async function reportIncident(
  context: ServerContext,
  reporter: Actor,
  jobId: string,
  input: ReportIncidentInput,
): Promise<IncidentReport> {
  const reportId = await runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction.db, reporter.id);
    const job = await lockJobAsParty(transaction.db, jobId, reporter);

    const [storedReport] = await transaction.db
      .select()
      .from(incidentReports)
      .where(
        and(
          isReportedBy(jobId, reporter.id),
          eq(incidentReports.clientId, input.clientId),
        ),
      );
    if (storedReport) {
      assertSameRequest(storedReport, hashRequest(input));
      return storedReport.id;
    }

    return createIncidentReport(transaction, reporter, job, input);
  });

  return getIncidentReport(context.db, reportId);
}
