import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createConflictError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { getAgreedPriceTerms } from "../../domain/jobs/job-price.ts";
import { getJob } from "../jobs/get-job.ts";
import { isPaymentActive } from "../../services/payments/payment-rows.ts";
import { payments, refunds } from "../../db/schema/payments.ts";
import { createPriceView } from "../pricing/price-view.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { findReview } from "../reviews/list-reviews.ts";
import type { JobSummary } from "./schemas.ts";

const MAINTENANCE_RECORD_NOTICE =
  "This is not the aircraft maintenance record. The mechanic makes that entry in the aircraft’s logbooks.";

const settlementQuery = definePreparedQuery((db) =>
  db
    .select({ payment: payments, refund: refunds })
    .from(payments)
    .leftJoin(
      refunds,
      and(
        eq(refunds.paymentId, payments.id),
        sql`${refunds.status} <> 'failed'`,
      ),
    )
    .where(and(eq(payments.jobId, sql.placeholder("jobId")), isPaymentActive))
    .prepare("find_job_settlement"),
);

async function getSettlement(
  db: Database,
  jobId: string,
): Promise<Pick<JobSummary, "payment" | "refund">> {
  const [row] = await settlementQuery(db).execute({ jobId });
  if (!row) {
    return { payment: null, refund: null };
  }

  const { payment, refund } = row;
  return {
    payment,
    refund: refund && { ...refund, jobId, amountCents: payment.totalCents },
  };
}

export async function getJobSummary(
  context: ServerContext,
  viewer: Actor,
  jobId: string,
): Promise<JobSummary> {
  const { job, rates } = await getJobWithRates(context.db, jobId, viewer);
  const [jobView, settlement, review = null] = await Promise.all([
    getJob(context, viewer, jobId),
    getSettlement(context.db, jobId),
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
    ...settlement,
    jobId,
    notice: MAINTENANCE_RECORD_NOTICE,
    workSummary,
    doneAt,
    // Account deletion erases the legal name and anonymizes the display name.
    mechanicName: job.mechanicLegalName ?? jobView.mechanic.displayName,
    certNumber: job.mechanicCertNumber,
    price: createPriceView(getAgreedPriceTerms(job), rates, viewer.role),
    review,
  };
}
