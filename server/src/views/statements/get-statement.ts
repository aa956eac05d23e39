import { desc, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import type { Statement } from "./schemas.ts";
import {
  selectMoneyMovements,
  type DateRange,
  type MoneyMovements,
} from "./select-money-movements.ts";
import {
  calculateTotalCents,
  createAmountsView,
  selectAmounts,
} from "./statement-amounts.ts";

function selectTotals(movements: MoneyMovements) {
  return selectAmounts(movements, (column) =>
    sql`coalesce(sum(${column}), 0)`.mapWith(Number),
  );
}

function listMonthTotals(db: Database, movements: MoneyMovements) {
  const month = sql<string>`to_char(${movements.date}, 'YYYY-MM')`;

  return db
    .select({ month, totals: selectTotals(movements) })
    .from(movements)
    .groupBy(month)
    .orderBy(desc(month));
}

async function listAircraftTotals(
  db: Database,
  movements: MoneyMovements,
): Promise<Statement["aircraft"]> {
  const rows = await db
    .select({
      tailNumber: sql<string>`min(${movements.tailNumber})`,
      totals: selectTotals(movements),
    })
    .from(movements)
    .groupBy(movements.aircraftKey)
    .orderBy(movements.aircraftKey);

  return rows
    .map(({ tailNumber, totals }) => ({
      tailNumber,
      totalCents: calculateTotalCents(totals),
    }))
    .sort((first, second) => second.totalCents - first.totalCents);
}

export async function getStatement(
  db: Database,
  viewer: Actor,
  range: DateRange,
): Promise<Statement> {
  const movements = selectMoneyMovements(db, viewer, range);
  const [totalRows, months, aircraft] = await Promise.all([
    db.select(selectTotals(movements)).from(movements),
    listMonthTotals(db, movements),
    viewer.role === "operator" ? listAircraftTotals(db, movements) : [],
  ]);

  return {
    totals: createAmountsView(getFirstRow(totalRows), viewer),
    months: months.map(({ month, totals }) => ({
      month,
      totals: createAmountsView(totals, viewer),
    })),
    aircraft,
  };
}
