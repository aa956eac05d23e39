import { desc, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { users } from "../../db/schema/users.ts";
import {
  selectAccountName,
  selectPrimaryMemberId,
} from "../../services/accounts/account-members.ts";
import { packColumns } from "../packed-columns.ts";
import type { StatementEntry } from "./schemas.ts";
import {
  selectMoneyMovements,
  type DateRange,
  type MoneyMovements,
} from "./select-money-movements.ts";
import { createAmountsView, selectAmounts } from "./statement-amounts.ts";

/** A subquery, which `coalesce` runs only for a row that needs it. */
function selectDisplayName(userId: SQLWrapper): SQL<string> {
  return sql`(select ${users.displayName} from ${users} where ${users.id} = ${userId})`;
}

function selectEntries(db: Database, movements: MoneyMovements) {
  const entry = packColumns({
    id: movements.id,
    type: movements.type,
    date: movements.date,
    occurredAt: movements.occurredAt,
    invoiceNumber: movements.invoiceNumber,
    purchaseOrder: movements.purchaseOrder,
    jobId: movements.jobId,
    tailNumber: movements.tailNumber,
    airportCode: movements.airportCode,
    operatorName: selectAccountName({
      displayName: selectDisplayName(
        selectPrimaryMemberId(operatorAccounts.id),
      ),
    }),
    // Account deletion erases the legal name and anonymizes the display name.
    mechanicName: sql<string>`coalesce(${movements.mechanicLegalName}, ${selectDisplayName(movements.mechanicId)})`,
  });

  return db
    .select({
      entry,
      amounts: packColumns(selectAmounts(movements, (column) => column)),
    })
    .from(movements)
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, movements.operatorId));
}

/** Newest first. */
export async function listStatementEntries(
  db: Database,
  viewer: Actor,
  query: DateRange & PageQuery,
): Promise<Page<StatementEntry>> {
  const movements = selectMoneyMovements(db, viewer, query);
  const pageParameters = getPageParameters(query);
  const rows = await selectEntries(db, movements)
    .where(isBeforeCursor(movements.occurredAt, movements.id))
    .orderBy(desc(movements.occurredAt), desc(movements.id))
    .limit(pageParameters.rowLimit)
    .execute(pageParameters);

  return createPage(
    rows.map(({ entry, amounts }) => ({
      ...entry,
      amounts: createAmountsView(amounts, viewer),
    })),
    query.limit,
    ({ id, occurredAt }) => ({ id, timestamp: new Date(occurredAt) }),
  );
}

/** Oldest first. */
export async function listAllStatementEntries(
  db: Database,
  viewer: Actor,
  range: DateRange,
): Promise<StatementEntry[]> {
  const movements = selectMoneyMovements(db, viewer, range);
  const rows = await selectEntries(db, movements).orderBy(
    movements.date,
    movements.occurredAt,
    movements.type,
    movements.invoiceNumber,
  );

  return rows.map(({ entry, amounts }) => ({
    ...entry,
    amounts: createAmountsView(amounts, viewer),
  }));
}
