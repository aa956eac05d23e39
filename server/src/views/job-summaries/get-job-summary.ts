import { and, eq, ne } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { refunds } from "../../db/schema/payments.ts";
import { getAgreedPriceTerms } from "../../domain/jobs/job-price.ts";
import { createConflictError } from "../../errors.ts";
import { getOperatorAccount } from "../../services/accounts/operator-account.ts";
import { findJobPayment } from "../../services/payments/payment-rows.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { getJob } from "../jobs/get-job.ts";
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

export async function getJobSummary(
  context: ServerContext,
  viewer: Actor,
  jobId: string,
): Promise<JobSummary> {
  const { job, rates } = await getJobWithRates(context.db, jobId, viewer);
  const [jobView, account, paymentWithRefunds, review = null] =
    await Promise.all([
      getJob(context, viewer, jobId),
      getOperatorAccount(context.db, job.operatorId),
      getPaymentWithRefunds(context.db, viewer, jobId),
      findReview(context.db, jobId),
    ]);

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
