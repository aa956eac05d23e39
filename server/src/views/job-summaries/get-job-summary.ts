import { and, eq, ne } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { refunds } from "../../db/schema/payments.ts";
import {
  getAgreedPriceTerms,
  getPriceRates,
} from "../../domain/jobs/job-price.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { isJobParticipant } from "../../domain/jobs/participants.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import { getOperatorAccount } from "../../services/accounts/operator-account.ts";
import { findJobPayment } from "../../services/payments/payment-rows.ts";
import { createJobView } from "../jobs/create-job-view.ts";
import { getJobViewRow } from "../jobs/get-job.ts";
import { listRefundViews } from "../payments/refund-views.ts";
import { createPriceView } from "../pricing/price-view.ts";
import { findReview } from "../reviews/list-reviews.ts";
import type { JobSummary } from "./schemas.ts";

const MAINTENANCE_RECORD_NOTICE =
  "This is not the aircraft maintenance record. The mechanic makes that entry in the aircraft’s logbooks.";

async function getPaymentWithRefunds(
  db: Database,
  viewer: Actor,
  jobId: string,
): Promise<Pick<JobSummary, "payment" | "refunds" | "refund">> {
  const payment = await findJobPayment(db, jobId);
  if (!payment) {
    return { payment: null, refunds: [], refund: null };
  }

  const refundViews = await listRefundViews(
    db,
    viewer,
    and(eq(refunds.paymentId, payment.id), ne(refunds.status, "failed")),
  );
  const fullRefund = refundViews.find(
    (refund) => refund.amountCents === payment.totalCents,
  );
  return { payment, refunds: refundViews, refund: fullRefund ?? null };
}

/** A mechanic who has lost job access keeps the summaries of the work that they finished. */
function canViewSummary(job: JobState, viewer: Actor): boolean {
  return (
    viewer.role === "dispatcher" ||
    isJobParticipant(job, viewer) ||
    (job.mechanicId === viewer.id && job.doneAt !== null)
  );
}

export async function getJobSummary(
  context: ServerContext,
  viewer: Actor,
  jobId: string,
): Promise<JobSummary> {
  const { db, clock } = context;
  const row = await getJobViewRow(db, viewer, jobId);
  const { job } = row;
  if (!canViewSummary(job, viewer)) {
    throw createNotFoundError("Job");
  }

  const jobView = createJobView(row, viewer, clock.now());
  const [account, paymentWithRefunds, review = null] = await Promise.all([
    getOperatorAccount(db, job.operatorId),
    getPaymentWithRefunds(db, viewer, jobId),
    findReview(db, jobId),
  ]);
  const rates = getPriceRates(job, account);

  const { doneAt, workSummary } = job;
  if (doneAt === null || workSummary === null || jobView.mechanic === null) {
    throw createConflictError(
      "job_not_done",
      "The summary is ready once the work is done",
      `job ${jobId} with status ${job.status} has no doneAt`,
    );
  }

  return {
    ...jobView,
    ...paymentWithRefunds,
    jobId,
    notice: MAINTENANCE_RECORD_NOTICE,
    workSummary,
    doneAt,
    // Account deletion erases the legal name and anonymizes the display name.
    mechanicName: job.mechanicLegalName ?? jobView.mechanic.displayName,
    certNumber: job.mechanicCertNumber,
    // It can be a private owner's home address.
    billingAddress: viewer.role === "mechanic" ? null : account.billingAddress,
    purchaseOrder: job.purchaseOrder,
    price: createPriceView(getAgreedPriceTerms(job), rates, viewer.role),
    review,
  };
}
