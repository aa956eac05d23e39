import { getSearchableText, type AirportTable } from "./airport-table";
import { foldText } from "./fold-text";

/** Hermes has no JIT, so a native `indexOf` over one string is much faster than a loop over the rows. */
export interface SearchIndex {
  /** One line of folded text per row. A line break precedes and follows each line, and a space precedes each word. */
  text: string;
  /** Keyed by the offset of the line break that precedes the row's line. */
  rowsByLineOffset: Map<number, string>;
}

const NOT_FOUND = -1;
const PUNCTUATION_PATTERN = /[^a-z0-9 \n]+/g;

export function createSearchIndex(table: AirportTable): SearchIndex {
  const lines = table.rows.map((row) => getSearchableText(table, row));
  const text = foldText(`\n ${lines.join("\n ")}\n`).replace(
    PUNCTUATION_PATTERN,
    " ",
  );

  const rowsByLineOffset = new Map<number, string>();
  let lineOffset = 0;
  for (const row of table.rows) {
    rowsByLineOffset.set(lineOffset, row);
    lineOffset = text.indexOf("\n", lineOffset + 1);
  }

  return { text, rowsByLineOffset };
}

/** Each prefix in turn skips to its next matching line, until all of them stop on the same line. */
function findLineOffset(
  text: string,
  prefixes: string[],
  startOffset: number,
): number {
  let lineOffset = startOffset;
  let previousLineOffset: number;

  do {
    previousLineOffset = lineOffset;

    for (const prefix of prefixes) {
      const wordOffset = text.indexOf(` ${prefix}`, lineOffset);
      if (wordOffset === NOT_FOUND) {
        return NOT_FOUND;
      }

      lineOffset = text.lastIndexOf("\n", wordOffset);
    }
  } while (lineOffset !== previousLineOffset);

  return lineOffset;
}

/** The first `maxCount` rows, in table order, in which each of `prefixes` starts a word. */
export function findRows(
  { text, rowsByLineOffset }: SearchIndex,
  prefixes: string[],
  maxCount: number,
): string[] {
  const rows: string[] = [];
  let startOffset = 0;

  while (rows.length < maxCount) {
    const lineOffset = findLineOffset(text, prefixes, startOffset);
    const row = rowsByLineOffset.get(lineOffset);
    if (row === undefined) {
      break;
    }

    rows.push(row);
    startOffset = text.indexOf("\n", lineOffset + 1);
  }

  return rows;
}
