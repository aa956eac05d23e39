import { isDeepStrictEqual } from "node:util";
import { findInvariantViolations, listEarnings } from "../model/invariants.ts";
import { listLedgerAmounts } from "../support/processor.ts";
import { context, inbox } from "../support/test-server.ts";

/** Every row of these tables is the result of one acknowledged request. */
const CREATED_TABLE_NAMES = ["jobs", "quotes", "change_requests", "messages"];

async function selectRows(query) {
  return (await context.pool.query(query)).rows;
}

function hasColumnValues(row, columnValues) {
  return Object.entries(columnValues).every(([column, value]) =>
    isDeepStrictEqual(row[column], value),
  );
}

async function findLostWrites(writes) {
  const rowsByTable = {};
  for (const { tableName } of writes) {
    rowsByTable[tableName] ??= await selectRows(`select * from ${tableName}`);
  }

  return writes.filter(
    ({ tableName, columnValues }) =>
      !rowsByTable[tableName].some((row) => hasColumnValues(row, columnValues)),
  );
}

async function findDuplicateRows(writes) {
  const acknowledgedIds = new Set(writes.map((write) => write.columnValues.id));
  const rows = await selectRows(
    CREATED_TABLE_NAMES.map(
      (name) => `select '${name}' as "tableName", id from ${name}`,
    ).join(" union all "),
  );

  return rows.filter(({ id }) => !acknowledgedIds.has(id));
}

/** Every mechanic in the run is on duty and eligible for every job, except the replacement of their own. */
function findMissingAlerts() {
  return selectRows(`
    select jobs.id as job_id, user_id from jobs join mechanic_profiles on user_id <> all(former_mechanic_ids)
    except select job_id, user_id from notifications where type = 'job_alert'`);
}

function listReceiptNumbers(operators) {
  return operators
    .flatMap(({ email }) => inbox.listEmails(email))
    .flatMap(({ text }) => text.match(/(?<=Receipt number: )\S+/) ?? []);
}

function countRepeats(values) {
  return values.length - new Set(values).size;
}

function sumAmounts(amountsCents) {
  return amountsCents.reduce((total, amount) => total + amount, 0);
}

/** Compares the database, the processor's ledger and the SMTP inbox with what the clients were told. */
export async function auditRun({ client, operators, writes }) {
  const owedEarnings = (await listEarnings()).filter(
    ({ state }) => state !== "reversed",
  );
  const receiptNumbers = listReceiptNumbers(operators);

  return {
    lostWrites: await findLostWrites(writes),
    duplicateRows: await findDuplicateRows(writes),
    duplicateEventCount: countRepeats(client.receivedMessageKeys),
    missingAlerts: await findMissingAlerts(),
    invariantViolations: await findInvariantViolations(),
    chargeCount: listLedgerAmounts("charge").length,
    automaticChargeCount: (
      await selectRows(
        "select from payments where is_automatic and captured_at is not null",
      )
    ).length,
    refundedCents: sumAmounts(listLedgerAmounts("refund")),
    acknowledgedRefundCents: sumAmounts(
      writes
        .filter(({ tableName }) => tableName === "refunds")
        .map(({ columnValues }) => columnValues.amount_cents),
    ),
    refundCount: listLedgerAmounts("refund").length,
    payoutCount: listLedgerAmounts("payout").length,
    paidOutCents: sumAmounts(listLedgerAmounts("payout")),
    owedCents: sumAmounts(owedEarnings.map(({ netCents }) => netCents)),
    receiptCount: new Set(receiptNumbers).size,
    repeatedReceiptCount: countRepeats(receiptNumbers),
  };
}
