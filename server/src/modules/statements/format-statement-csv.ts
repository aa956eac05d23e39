import { stringify } from "csv-stringify/sync";
import type { ActorRole } from "../../actor.ts";
import type {
  StatementAmounts,
  StatementEntry,
} from "../../views/statements/schemas.ts";

interface CsvColumn {
  header: string;
  /** A number is an amount in cents. */
  getValue(entry: StatementEntry): string | number | undefined;
}

/** Text that a spreadsheet would turn into another value: "0042", the airport "0E0", 12 or more digits, or "3-15". */
const COERCED_TEXT_PATTERN =
  /^(0\d+|\d+e\d+|\d{12,}|\d{1,2}[-/]\d{1,2}([-/]\d{2,4})?)$/i;

function createTextColumn(
  header: string,
  getText: (entry: StatementEntry) => string | null,
): CsvColumn {
  return {
    header,
    getValue: (entry) => getText(entry)?.replace(COERCED_TEXT_PATTERN, "'$&"),
  };
}

function createAmountColumn(
  header: string,
  name: keyof StatementAmounts,
  sign: 1 | -1 = 1,
): CsvColumn {
  return {
    header,
    getValue: ({ amounts }) => amounts[name] && sign * amounts[name],
  };
}

const TYPE_LABELS = { payment: "Payment", refund: "Refund" };

const JOB_COLUMNS: CsvColumn[] = [
  { header: "Date", getValue: (entry) => entry.date },
  { header: "Type", getValue: (entry) => TYPE_LABELS[entry.type] },
  { header: "Invoice", getValue: (entry) => String(entry.invoiceNumber) },
  createTextColumn("Purchase order", (entry) => entry.purchaseOrder),
  createTextColumn("Aircraft", (entry) => entry.tailNumber),
  createTextColumn("Airport", (entry) => entry.airportCode),
];

const OPERATOR_COLUMN = createTextColumn(
  "Operator",
  (entry) => entry.operatorName,
);
const MECHANIC_COLUMN = createTextColumn(
  "Mechanic",
  (entry) => entry.mechanicName,
);

const BILL_COLUMNS = [
  createAmountColumn("Labor", "labourCents"),
  createAmountColumn("Call-out", "calloutCents"),
  createAmountColumn("Parts", "partsCents"),
  createAmountColumn("Discount", "discountCents", -1),
  createAmountColumn("Refund", "refundedCents", -1),
  createAmountColumn("Total", "totalCents"),
];

/** Each amount has the sign that the role's screen gives it. */
const COLUMNS_BY_ROLE: Record<ActorRole, CsvColumn[]> = {
  operator: [...JOB_COLUMNS, MECHANIC_COLUMN, ...BILL_COLUMNS],
  mechanic: [
    ...JOB_COLUMNS,
    OPERATOR_COLUMN,
    ...BILL_COLUMNS,
    createAmountColumn("Platform fee", "platformFeeCents", -1),
    createAmountColumn("Refund share", "deductedCents", -1),
    createAmountColumn("Net", "mechanicNetCents"),
  ],
  dispatcher: [
    ...JOB_COLUMNS,
    OPERATOR_COLUMN,
    MECHANIC_COLUMN,
    ...BILL_COLUMNS,
    createAmountColumn("Platform fee", "platformFeeCents"),
    createAmountColumn("Mechanic refund share", "deductedCents"),
    createAmountColumn("Mechanic net", "mechanicNetCents"),
    createAmountColumn("Revenue", "revenueCents"),
  ],
};

export function formatStatementCsv(
  entries: StatementEntry[],
  role: ActorRole,
): string {
  const columns = COLUMNS_BY_ROLE[role];
  const records = entries.map((entry) =>
    columns.map((column) => column.getValue(entry)),
  );

  return stringify([columns.map((column) => column.header), ...records], {
    // Excel reads a file without a byte order mark in the system's code page.
    bom: true,
    record_delimiter: "windows",
    // Applies to strings only, so a negative amount stays a number.
    escape_formulas: true,
    // A spreadsheet can also split an unquoted field at these characters.
    quoted_match: /[;\t\r\n]/,
    cast: { number: (cents) => (cents / 100).toFixed(2) },
  });
}
