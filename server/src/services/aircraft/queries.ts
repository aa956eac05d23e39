import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { aircraft } from "../../db/schema/aircraft.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments } from "../../db/schema/payments.ts";
import { createNotFoundError } from "../../errors.ts";
import type {
  AddAircraftInput,
  Aircraft,
} from "../../modules/aircraft/schemas.ts";

const hasOperatorId = eq(aircraft.operatorId, sql.placeholder("operatorId"));

function selectAircraftWithTotals(db: Database) {
  const totals = db
    .select({
      jobCount: sql<number>`count(*)::integer`.as("job_count"),
      spentCents: sql`coalesce(sum(${payments.totalCents}), 0)`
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
        eq(jobs.tailNumber, aircraft.tailNumber),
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

const aircraftQuery = definePreparedQuery((db) =>
  selectAircraftWithTotals(db)
    .where(and(hasOperatorId, eq(aircraft.id, sql.placeholder("aircraftId"))))
    .prepare("get_aircraft"),
);

const aircraftListQuery = definePreparedQuery((db) =>
  selectAircraftWithTotals(db)
    .where(and(hasOperatorId, isBeforeCursor(aircraft.lastUsedAt, aircraft.id)))
    .orderBy(sql`${aircraft.lastUsedAt} desc, ${aircraft.id} desc`)
    .limit(rowLimitPlaceholder)
    .prepare("list_aircraft"),
);

/** Marks the aircraft as used. A null `aircraftType` keeps the saved type. */
function createAircraftUpsert(db: Database) {
  return db
    .insert(aircraft)
    .values({
      operatorId: sql.placeholder("operatorId"),
      tailNumber: sql.placeholder("tailNumber"),
      aircraftType: sql.placeholder("aircraftType"),
      lastUsedAt: sql.placeholder("now"),
    })
    .onConflictDoUpdate({
      target: [aircraft.operatorId, aircraft.tailNumber],
      set: {
        aircraftType: sql`coalesce(excluded.aircraft_type, ${aircraft.aircraftType})`,
        lastUsedAt: sql`excluded.last_used_at`,
      },
    });
}

const upsertAircraftQuery = definePreparedQuery((db) =>
  createAircraftUpsert(db)
    .returning({ id: aircraft.id })
    .prepare("upsert_aircraft"),
);

export async function getAircraft(
  db: Database,
  operatorId: string,
  aircraftId: string,
): Promise<Aircraft> {
  const [row] = await aircraftQuery(db).execute({ operatorId, aircraftId });
  if (!row) {
    throw createNotFoundError("Aircraft");
  }

  return row;
}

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

/** Returns the id of the aircraft. */
export async function upsertAircraft(
  db: Database,
  operatorId: string,
  { tailNumber, aircraftType }: AddAircraftInput,
  now: Date,
): Promise<string> {
  const rows = await upsertAircraftQuery(db).execute({
    operatorId,
    tailNumber,
    aircraftType,
    now,
  });
  return getFirstRow(rows).id;
}
