import { and, desc, eq, getTableColumns, not, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageParameters,
  type PageQuery,
} from "../../db/pagination.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { aircraft } from "../../db/schema/aircraft.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments, refunds } from "../../db/schema/payments.ts";
import { createNotFoundError } from "../../errors.ts";
import { isJobSuperseded } from "../../services/jobs/job-conditions.ts";
import type { Aircraft } from "./schemas.ts";

const paymentRefundedCents = sql`(
  select coalesce(sum(${refunds.amountCents}), 0) from ${refunds}
  where ${refunds.paymentId} = ${payments.id} and ${refunds.status} = 'refunded'
)`;

function selectAircraftWithTotals(db: Database) {
  const totals = db
    .select({
      jobCount: sql<number>`count(*)::integer`.as("job_count"),
      spentCents:
        sql`coalesce(sum(${payments.totalCents} - ${paymentRefundedCents}), 0)`
          .mapWith(Number)
          .as("spent_cents"),
    })
    .from(jobs)
    .leftJoin(
      payments,
      and(eq(payments.jobId, jobs.id), sql`${payments.status} = 'captured'`),
    )
    .where(
      and(
        eq(jobs.operatorId, aircraft.operatorId),
        eq(jobs.aircraftKey, aircraft.aircraftKey),
        not(isJobSuperseded),
      ),
    )
    .as("totals");

  return db
    .select({
      ...getTableColumns(aircraft),
      jobCount: totals.jobCount,
      spentCents: totals.spentCents,
    })
    .from(aircraft)
    .crossJoinLateral(totals);
}

export async function getAircraft(
  db: Database,
  operatorId: string,
  aircraftId: string,
): Promise<Aircraft> {
  const [row] = await selectAircraftWithTotals(db).where(
    and(eq(aircraft.operatorId, operatorId), eq(aircraft.id, aircraftId)),
  );
  if (!row) {
    throw createNotFoundError("Aircraft");
  }

  return row;
}

const aircraftListQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<{ operatorId: string } & PageParameters>,
  ) =>
    selectAircraftWithTotals(db)
      .where(
        and(
          eq(aircraft.operatorId, placeholder("operatorId")),
          isBeforeCursor(aircraft.lastUsedAt, aircraft.id),
        ),
      )
      .orderBy(desc(aircraft.lastUsedAt), desc(aircraft.id))
      .limit(rowLimitPlaceholder)
      .prepare("list_aircraft"),
);

export async function listAircraft(
  db: Database,
  operatorId: string,
  pageQuery: PageQuery,
): Promise<Page<Aircraft>> {
  const rows = await aircraftListQuery(db).execute({
    ...getPageParameters(pageQuery),
    operatorId,
  });

  return createPage(rows, pageQuery.limit, (row) => ({
    timestamp: row.lastUsedAt,
    id: row.id,
  }));
}
