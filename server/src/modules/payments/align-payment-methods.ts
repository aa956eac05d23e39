import { and, eq, not, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { hasActiveStatus } from "../../services/jobs/job-conditions.ts";
import { isPaymentDirect } from "../../services/payments/call-processor.ts";
import { hasPendingPayment } from "../../services/payments/unpaid-jobs.ts";

/**
 * At start-up, makes the unpaid jobs payable on this server: directly if it has no processor, and by
 * card if it has one. A job that was matched with no fee stays direct, as its parties agreed.
 * A done job's deadlines restart, because its operator was last told to pay another way.
 */
export async function alignPaymentMethods(
  context: ServerContext,
): Promise<void> {
  const isPaidDirectly = isPaymentDirect(context);
  const now = context.clock.now();

  await context.db
    .update(jobs)
    .set({
      isPaidDirectly,
      paymentRemindedAt: null,
      billedAt: sql`case when ${jobs.status} = 'done' then ${now}::timestamptz end`,
      version: sql`${jobs.version} + 1`,
    })
    .where(
      and(
        hasActiveStatus,
        eq(jobs.isPaidDirectly, !isPaidDirectly),
        isPaidDirectly
          ? not(hasPendingPayment())
          : sql`${jobs.feePercent} is distinct from 0`,
      ),
    );
}
