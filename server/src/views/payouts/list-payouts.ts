import { and, desc, eq, inArray } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import { payouts } from "../../db/schema/payouts.ts";
import { listJobEarnings } from "./list-job-earnings.ts";
import type { Payout } from "./schemas.ts";

export async function listPayouts(
  { db }: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<Payout>> {
  const rows = await db
    .select()
    .from(payouts)
    .where(
      and(
        eq(payouts.mechanicId, mechanic.id),
        isBeforeCursor(payouts.dueAt, payouts.id),
      ),
    )
    .orderBy(desc(payouts.dueAt), desc(payouts.id))
    .limit(rowLimitPlaceholder)
    .execute(getPageParameters(pageQuery));
  const { items, nextCursor } = createPage(rows, pageQuery.limit, (payout) => ({
    timestamp: payout.dueAt,
    id: payout.id,
  }));

  const payoutIds = items.map((payout) => payout.id);
  const jobEarnings = await listJobEarnings(
    db,
    inArray(earningEntries.payoutId, payoutIds),
  );

  return {
    items: items.map((payout) => ({
      ...payout,
      isSending:
        payout.status === "scheduled" && payout.sendingStartedAt !== null,
      jobs: jobEarnings.filter((earning) => earning.payoutId === payout.id),
    })),
    nextCursor,
  };
}
