import {
  and,
  eq,
  gt,
  isNull,
  lte,
  ne,
  not,
  sql,
  type Placeholder,
  type SQL,
} from "drizzle-orm";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
import { incidentReports } from "../../db/schema/incident-reports.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments } from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  CHARGE_AFTER_MS,
  OVERDUE_AFTER_MS,
} from "../../domain/jobs/billing.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { ApiError } from "../../errors.ts";
import { addMilliseconds } from "../../utils/time.ts";
import { isPaymentPending } from "./payment-rows.ts";

// These conditions are for a query on `jobs`.

export const hasOpenOperatorReport = sql`exists (select from ${incidentReports} where ${and(
  eq(incidentReports.jobId, jobs.id),
  ne(incidentReports.reporterId, jobs.mechanicId),
  isNull(incidentReports.resolvedAt),
)})`;

function hasPendingChange(condition?: SQL): SQL {
  return sql`exists (select from ${changeRequests} where ${and(
    eq(changeRequests.jobId, jobs.id),
    eq(changeRequests.status, "pending"),
    condition,
  )})`;
}

export function hasPendingPayment(condition?: SQL): SQL {
  return sql`exists (select from ${payments} where ${and(
    eq(payments.jobId, jobs.id),
    isPaymentPending,
    condition,
  )})`;
}

export function isBilledBy(time: Date | Placeholder): SQL | undefined {
  return and(eq(jobs.status, "done"), lte(jobs.billedAt, time));
}

/** Selects the candidates. `findAutomaticCharge` decides, once the job is locked. */
export function isChargeDue(now: Date): SQL | undefined {
  return and(
    isBilledBy(addMilliseconds(now, -CHARGE_AFTER_MS)),
    eq(jobs.isBackedByCard, true),
    eq(jobs.isPaidDirectly, false),
    isNull(jobs.chargeDeclinedAt),
    not(hasOpenOperatorReport),
    not(hasPendingChange()),
    not(hasPendingPayment()),
  );
}

/** A change or a charge that the operator leaves unanswered does not keep the job from becoming overdue. */
function isOverdue(cutoff: Placeholder): SQL {
  // Literal statuses let the prepared statement use the partial indexes on them.
  return sql`${and(
    isBilledBy(cutoff),
    eq(jobs.isPaidDirectly, false),
    not(hasOpenOperatorReport),
    not(hasPendingChange(gt(changeRequests.createdAt, cutoff))),
    not(hasPendingPayment(isNull(payments.confirmationUrl))),
  )}`.inlineParams();
}

const overdueJobQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ accountId: string; cutoff: Date }>) =>
    db
      .select({
        id: jobs.id,
        tailNumber: jobs.tailNumber,
        airportCode: jobs.airportCode,
      })
      .from(jobs)
      .where(
        and(
          eq(jobs.operatorId, placeholder("accountId")),
          isOverdue(placeholder("cutoff")),
        ),
      )
      .orderBy(jobs.billedAt)
      .limit(1)
      .prepare("find_overdue_job"),
);

/** Throws a 409 whose `jobId` is the account's oldest overdue job. */
export async function assertNoOverdueJob(
  { db, now }: Transaction,
  accountId: string,
): Promise<void> {
  const [job] = await overdueJobQuery(db).execute({
    accountId,
    cutoff: addMilliseconds(now, -OVERDUE_AFTER_MS),
  });

  if (job) {
    throw new ApiError({
      status: 409,
      code: "payment_overdue",
      title: `The bill for ${formatJobLabel(job)} is overdue. Pay it before you post or hire.`,
      message: `account ${accountId} has overdue job ${job.id}`,
      jobId: job.id,
    });
  }
}
