import { isDeepStrictEqual } from "node:util";
import { findInvariantViolations, listEarnings } from "../model/invariants.ts";
import { listLedgerAmounts } from "../support/processor.ts";
import { context, inbox, paymentProcessor } from "../support/test-server.ts";

/** Every row of these tables is the result of one acknowledged request. */
const CREATED_TABLE_NAMES = ["jobs", "quotes", "change_requests", "messages"];

async function selectRows(query, values) {
  return (await context.pool.query(query, values)).rows;
}

function hasColumnValues(row, columnValues) {
  return Object.entries(columnValues).every(([column, value]) =>
    isDeepStrictEqual(row[column], value),
  );
}

/** Adds to each write the `rowCount` of the rows that match it, which must be one. */
async function countMatchingRows(writes) {
  const rowsByTable = {};
  for (const { tableName } of writes) {
    rowsByTable[tableName] ??= await selectRows(`select * from ${tableName}`);
  }

  return writes.map((write) => ({
    ...write,
    rowCount: rowsByTable[write.tableName].filter((row) =>
      hasColumnValues(row, write.columnValues),
    ).length,
  }));
}

async function findUnacknowledgedRows(writes) {
  const acknowledgedIds = new Set(writes.map((write) => write.columnValues.id));
  const rows = await selectRows(
    CREATED_TABLE_NAMES.map(
      (name) => `select '${name}' as "tableName", id from ${name}`,
    ).join(" union all "),
  );

  return rows.filter(({ id }) => !acknowledgedIds.has(id));
}

/** No job in the run takes the same step twice. */
function findRepeatedJobEvents() {
  return selectRows(
    "select job_id, payload from job_events group by job_id, payload having count(*) > 1",
  );
}

/** Each of `mechanics` is on duty and eligible for every job of `operators`, except the replacement of their own. */
function findMissingAlerts(operators, mechanics) {
  return selectRows(
    `select jobs.id as job_id, user_id from jobs join mechanic_profiles on user_id <> all(former_mechanic_ids)
    where operator_id = any($1) and user_id = any($2)
    except select job_id, user_id from notifications where type = 'job_alert'`,
    [
      operators.map(({ accountId }) => accountId),
      mechanics.map(({ id }) => id),
    ],
  );
}

function listReturnedAmounts() {
  return [...paymentProcessor.ledger.values()]
    .filter(({ isReturned }) => isReturned)
    .map(({ amountCents }) => amountCents);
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
export async function auditRun({ client, operators, mechanics, writes }) {
  const countedWrites = await countMatchingRows(writes);
  const returnedAmounts = listReturnedAmounts();
  const owedEarnings = (await listEarnings()).filter(
    ({ state }) => state !== "reversed",
  );
  const receiptNumbers = listReceiptNumbers(operators);

  return {
    lostWrites: countedWrites.filter(({ rowCount }) => rowCount === 0),
    duplicateRows: [
      ...countedWrites.filter(({ rowCount }) => rowCount > 1),
      ...(await findUnacknowledgedRows(writes)),
      ...(await findRepeatedJobEvents()),
    ],
    duplicateEventCount: countRepeats(client.receivedMessageKeys),
    missingAlerts: await findMissingAlerts(operators, mechanics),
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
    returnedPayoutCount: returnedAmounts.length,
    paidOutCents:
      sumAmounts(listLedgerAmounts("payout")) - sumAmounts(returnedAmounts),
    acknowledgedDirectCents: sumAmounts(
      writes
        .filter(({ columnValues }) => columnValues.method === "direct")
        .map(({ columnValues }) => columnValues.total_cents),
    ),
    owedCents: sumAmounts(owedEarnings.map(({ netCents }) => netCents)),
    receiptCount: new Set(receiptNumbers).size,
    repeatedReceiptCount: countRepeats(receiptNumbers),
  };
}
