import { desc, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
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
import type { StatementEntry } from "./schemas.ts";
import {
  selectMoneyMovements,
  type DateRange,
  type MoneyMovements,
} from "./select-money-movements.ts";
import { createAmountsView, selectAmounts } from "./statement-amounts.ts";

const mechanics = alias(users, "mechanics");

function createEntrySelection(movements: MoneyMovements) {
  return {
    id: movements.id,
    type: movements.type,
    date: movements.date,
    invoiceNumber: movements.invoiceNumber,
    purchaseOrder: movements.purchaseOrder,
    jobId: movements.jobId,
    tailNumber: movements.tailNumber,
    airportCode: movements.airportCode,
    operatorName: selectAccountName(users),
    // Account deletion erases the legal name and anonymizes the display name.
    mechanicName: sql<string>`coalesce(${movements.mechanicLegalName}, ${mechanics.displayName})`,
    occurredAt: sql<string>`${movements.occurredAt}`,
    amounts: selectAmounts(movements, (column) => column),
  };
}

function selectEntries(db: Database, movements: MoneyMovements) {
  return db
    .select(createEntrySelection(movements))
    .from(movements)
    .innerJoin(mechanics, eq(mechanics.id, movements.mechanicId))
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, movements.operatorId))
    .innerJoin(users, eq(users.id, selectPrimaryMemberId(operatorAccounts.id)));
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
    rows.map((row) => ({
      ...row,
      amounts: createAmountsView(row.amounts, viewer),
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

  return rows.map((row) => ({
    ...row,
    amounts: createAmountsView(row.amounts, viewer),
  }));
}
