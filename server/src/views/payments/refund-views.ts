import { eq, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments, refunds, type RefundRow } from "../../db/schema/payments.ts";
import { canViewFeeAndNet } from "../pricing/price-view.ts";
import type { Refund } from "./schemas.ts";

function getShareBearer(
  { status, mechanicShareCents }: RefundRow,
  hasDebit: boolean,
): Refund["shareBorneBy"] {
  if (status !== "refunded" || mechanicShareCents === 0) {
    return null;
  }

  return hasDebit ? "mechanic" : "platform";
}

/** Oldest first. `condition` is on `refunds` and `payments`, and checks the viewer's access. */
export async function listRefundViews(
  db: Database,
  viewer: Actor,
  condition: SQL | undefined,
): Promise<Refund[]> {
  const rows = await db
    .select({
      refund: refunds,
      job: { jobId: jobs.id, tailNumber: jobs.tailNumber },
      debitCount: db.$count(
        earningEntries,
        eq(earningEntries.refundId, refunds.id),
      ),
    })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(jobs, eq(jobs.id, payments.jobId))
    .where(condition)
    .orderBy(refunds.createdAt, refunds.id);

  return rows.map(({ refund, job, debitCount }) => ({
    ...job,
    id: refund.id,
    status: refund.status,
    amountCents: refund.amountCents,
    createdAt: refund.createdAt,
    ...(canViewFeeAndNet(viewer.role) && {
      mechanicShareCents: refund.mechanicShareCents,
      shareBorneBy: getShareBearer(refund, debitCount > 0),
    }),
  }));
}

export async function getRefundView(
  db: Database,
  viewer: Actor,
  refundId: string,
): Promise<Refund> {
  return getFirstRow(
    await listRefundViews(db, viewer, eq(refunds.id, refundId)),
  );
}
