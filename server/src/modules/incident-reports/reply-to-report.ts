import { and, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { createRequestKey, findRepeatedRowId } from "../../db/idempotency.ts";
import { incidentReplies } from "../../db/schema/incident-reports.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { lockJob, lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { notifyDispatchers } from "../../services/users/notify-dispatchers.ts";
import { getIncidentReport } from "../../views/incident-reports/list-incident-reports.ts";
import type { IncidentReport } from "../../views/incident-reports/schemas.ts";
import type { IncidentReplyInput } from "./schemas.ts";

/** Throws 404 unless `author` is a dispatcher, or the reporter with access to the job. */
async function lockReportedJob(
  db: Database,
  { jobId, reporterId }: IncidentReport,
  author: Actor,
): Promise<JobState> {
  if (author.role === "dispatcher") {
    return lockJob(db, jobId);
  }
  if (author.id !== reporterId) {
    throw createNotFoundError("Report");
  }

  return lockJobAsParty(db, jobId, author);
}

function assertReportOpen(report: IncidentReport): void {
  if (report.resolvedAt !== null) {
    throw createConflictError(
      "incident_report_resolved",
      "This report was already resolved, so your reply was not sent",
      `incident report ${report.id} is resolved`,
    );
  }
  if (report.description === null) {
    throw createConflictError(
      "reporter_deleted",
      "The person who reported this has deleted their account",
      `reporter ${report.reporterId} of incident report ${report.id} is deleted`,
    );
  }
  if (report.replies.length >= LIMITS.maxRepliesPerReport) {
    throw createConflictError(
      "too_many_replies",
      `A report can have at most ${LIMITS.maxRepliesPerReport} replies`,
      `incident report ${report.id} has ${report.replies.length} replies`,
    );
  }
}

function notifyReplyAdded(
  transaction: Transaction,
  job: JobRow,
  reply: { reporterId: string; author: Actor; text: string },
): Promise<void> {
  const subject = { type: "incident_reply", jobId: job.id } as const;

  return reply.author.role === "dispatcher"
    ? notifyUsers(transaction, [reply.reporterId], {
        ...subject,
        title: `Dispatch replied: ${formatJobLabel(job)}`,
        body: reply.text,
      })
    : notifyDispatchers(transaction, {
        ...subject,
        title: `Report updated: ${formatJobLabel(job)}`,
        body: `The ${reply.author.role} added to their report.`,
      });
}

/** The report stays unresolved. */
export async function replyToReport(
  context: ServerContext,
  author: Actor,
  reportId: string,
  { clientId, text }: IncidentReplyInput,
): Promise<IncidentReport> {
  const requestKey = createRequestKey(clientId, { text });

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockActiveUser(db, author.id);
    const job = await lockReportedJob(
      db,
      await getIncidentReport(db, reportId),
      author,
    );

    const ownReplies = and(
      eq(incidentReplies.reportId, reportId),
      eq(incidentReplies.authorId, author.id),
    );
    if (await findRepeatedRowId(db, incidentReplies, ownReplies, requestKey)) {
      return;
    }

    // The report can change until the job is locked, so it is read again.
    const report = await getIncidentReport(db, reportId);
    assertReportOpen(report);

    await db.insert(incidentReplies).values({
      ...requestKey,
      reportId,
      authorId: author.id,
      sequence: report.replies.length + 1,
      text,
      createdAt: now,
    });
    await notifyReplyAdded(transaction, job, { ...report, author, text });
  });

  return getIncidentReport(context.db, reportId);
}
