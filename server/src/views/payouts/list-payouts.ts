import { and, desc, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { Actor } from "../../actor.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments } from "../../db/schema/payments.ts";
import { formatIsoDate } from "../../domain/payouts/payout-dates.ts";
import {
  jobEarningSelection,
  mechanicIdPlaceholder,
} from "../../services/payouts/unsent-earnings.ts";
import type { Payout } from "./schemas.ts";
import { payouts } from "../../db/schema/payouts.ts";

const payoutsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(payouts)
    .where(
      and(
        eq(payouts.mechanicId, mechanicIdPlaceholder),
        isBeforeCursor(payouts.scheduledFor, payouts.id),
      ),
    )
    .orderBy(desc(payouts.scheduledFor), desc(payouts.id))
    .limit(rowLimitPlaceholder)
    .prepare("list_payouts"),
);

const payoutJobsQuery = definePreparedQuery((db) =>
  db
    .select({ ...jobEarningSelection, payoutId: payments.payoutId })
    .from(payments)
    .innerJoin(jobs, eq(jobs.id, payments.jobId))
    .where(sql`${payments.payoutId} = any(${sql.placeholder("payoutIds")})`)
    .orderBy(desc(payments.capturedAt))
    .prepare("list_payout_jobs"),
);

export async function listPayouts(
  { db }: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<Payout>> {
  const rows = await payoutsQuery(db).execute({
    mechanicId: mechanic.id,
    ...getPageParameters(pageQuery),
  });
  const { items, nextCursor } = createPage(
    rows,
    pageQuery.limit,
    ({ id, scheduledFor }) => ({
      timestamp: scheduledFor,
      id,
    }),
  );

  const jobEarnings = await payoutJobsQuery(db).execute({
    payoutIds: items.map((payout) => payout.id),
  });

  return {
    items: items.map((payout) => ({
      ...payout,
      isSending:
        payout.status === "scheduled" && payout.sendingStartedAt !== null,
      scheduledFor: formatIsoDate(payout.scheduledFor),
      jobs: jobEarnings.filter((earning) => earning.payoutId === payout.id),
    })),
    nextCursor,
  };
}
