/** A user's own words. `introduction` says whose they are. */
export interface Quotation {
  introduction: string;
  lines: string[];
}

export interface TableRow {
  label: string;
  value: string;
}

export interface Table {
  /** A row with `quotation` groups the rows whose labels a user wrote. */
  rows: (
    TableRow | { quotation: { introduction: string; rows: TableRow[] } }
  )[];
  total: TableRow;
}

export type EmailBlock =
  | { paragraph: string }
  | { quotation: Quotation }
  | { code: string }
  | { details: string[] }
  | { table: Table };

export interface EmailAction {
  /** Completes "Open the Rampside app to …", and labels the button. */
  phrase: string;
  /** The part of the app's link after `rampside://`. */
  appPath: string;
}

/** What an email says. Every string is plain text. */
export interface EmailContent {
  /** Build it from fixed text and validated fields, never from free text. */
  subject: string;
  heading: string;
  subheading?: string;
  blocks: EmailBlock[];
  action: EmailAction;
  footer: string;
}

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAKS);
}

export function quoteUserText(
  introduction: string,
  texts: string[],
): EmailBlock {
  return { quotation: { introduction, lines: texts.flatMap(splitLines) } };
}
