import type { JobRow, RepairOutcome } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { describePaymentStep } from "../../domain/jobs/billing.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import {
  isUnrepaired,
  REPAIR_OUTCOME_LABELS,
} from "../../domain/jobs/repair-outcomes.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { listNoticeRecipientIds } from "./list-notice-recipient-ids.ts";

function formatDoneHeading(outcome: RepairOutcome | null): string {
  return isUnrepaired(outcome) ? REPAIR_OUTCOME_LABELS[outcome] : "Work done";
}

/** Every recipient gets the outcome. Only the members who may pay are told about the payment. */
export async function notifyJobDone(
  transaction: Transaction,
  job: JobRow,
): Promise<void> {
  const { db } = transaction;
  const followerIds = await listNoticeRecipientIds(db, job.id, "job_status");
  const payerIds = await listNoticeRecipientIds(db, job.id, "payment_reminder");
  const notice = {
    jobId: job.id,
    title: `${formatDoneHeading(job.repairOutcome)}: ${formatJobLabel(job)}`,
    body: describePaymentStep(job),
    isActionRequired: true,
  };

  await notifyUsers(
    transaction,
    followerIds.filter((userId) => payerIds.includes(userId)),
    { ...notice, type: "job_status" },
  );
  await notifyUsers(
    transaction,
    followerIds.filter((userId) => !payerIds.includes(userId)),
    { ...notice, type: "job_status", body: "Read the work summary." },
  );
  await notifyUsers(
    transaction,
    payerIds.filter((userId) => !followerIds.includes(userId)),
    { ...notice, type: "payment_reminder" },
  );
}
