import { and, isNull } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { createRequestKey, findRepeatedRowId } from "../../db/idempotency.ts";
import { incidentReports } from "../../db/schema/incident-reports.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { createConflictError } from "../../errors.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { notifyDispatchers } from "../../services/users/notify-dispatchers.ts";
import {
  getIncidentReport,
  isReportedBy,
} from "../../views/incident-reports/list-incident-reports.ts";
import type { IncidentReport } from "../../views/incident-reports/schemas.ts";
import type { ReportIncidentInput } from "./schemas.ts";

async function assertNoUnresolvedReport(
  db: Database,
  jobId: string,
  reporterId: string,
): Promise<void> {
  const unresolvedCount = await db.$count(
    incidentReports,
    and(isReportedBy(jobId, reporterId), isNull(incidentReports.resolvedAt)),
  );
  if (unresolvedCount > 0) {
    throw createConflictError(
      "incident_report_unresolved",
      "Dispatch is still working on your last report. You can add to it on the job",
      `user ${reporterId} has an unresolved report on job ${jobId}`,
    );
  }
}

async function insertReport(
  { db, now }: Transaction,
  values: Omit<typeof incidentReports.$inferInsert, "createdAt">,
): Promise<string> {
  const rows = await db
    .insert(incidentReports)
    .values({ ...values, createdAt: now })
    .returning({ id: incidentReports.id });

  return getFirstRow(rows).id;
}

function notifyProblemReported(
  transaction: Transaction,
  job: JobRow,
  reporter: Actor,
): Promise<void> {
  return notifyDispatchers(transaction, {
    type: "incident_report",
    jobId: job.id,
    title: `Problem reported: ${formatJobLabel(job)}`,
    body: `The ${reporter.role} needs help from dispatch.`,
  });
}

export async function reportIncident(
  context: ServerContext,
  reporter: Actor,
  jobId: string,
  input: ReportIncidentInput,
): Promise<IncidentReport> {
  const requestKey = createRequestKey(input.clientId, input);

  const reportId = await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockActiveUser(db, reporter.id);
    const job = await lockJobAsParty(db, jobId, reporter);

    const repeatedId = await findRepeatedRowId(
      db,
      incidentReports,
      isReportedBy(jobId, reporter.id),
      requestKey,
    );
    if (repeatedId) {
      return repeatedId;
    }
    assertActionAllowed("report_incident", job, reporter, now);
    await assertNoUnresolvedReport(db, jobId, reporter.id);

    const incidentReportId = await insertReport(transaction, {
      ...requestKey,
      jobId,
      reporterId: reporter.id,
      description: input.description,
    });
    await updateJob(transaction, job);
    await recordJobEvent(transaction, jobId, {
      type: "incident_reported",
      actorId: reporter.id,
      incidentReportId,
    });
    await notifyProblemReported(transaction, job, reporter);
    return incidentReportId;
  });

  return getIncidentReport(context.db, reportId);
}
