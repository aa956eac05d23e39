import type { Airport } from "../api/generated";
import { loadAirportTable, parseAirportRow } from "./airport-table";
import { listQueryVariants, splitWords } from "./parse-query";
import { createSearchIndex, findRows, type SearchIndex } from "./search-index";

export const MAX_RESULT_COUNT = 20;

const CODE_PATTERN = /^[a-z0-9]{3,4}$/;

let searchIndex: SearchIndex | undefined;

/** Builds the index on the first call. */
export function loadSearchIndex(): SearchIndex {
  searchIndex ??= createSearchIndex(loadAirportTable());
  return searchIndex;
}

/** Airports can share a code, so the rows are ordered by the kind of code, as `AirportRecord.codes` is. */
function findRowsByCode(code: string): string[] {
  if (!CODE_PATTERN.test(code)) {
    return [];
  }

  return findRows(loadSearchIndex(), [`${code} `], Infinity)
    .filter((row) => row.includes(code.toUpperCase()))
    .map((row) => ({
      row,
      codeIndex: parseAirportRow(loadAirportTable(), row).codes.indexOf(
        code.toUpperCase(),
      ),
    }))
    .filter(({ codeIndex }) => codeIndex !== -1)
    .sort((left, right) => left.codeIndex - right.codeIndex)
    .map(({ row }) => row);
}

/**
 * Lists the airports whose code is `query`, then the most prominent ones in which each word of
 * `query` starts a code or a word of the name, city or region.
 */
export function searchAirports(query: string): Airport[] {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }

  const rows = new Set([
    ...findRowsByCode(words.join(" ")),
    ...listQueryVariants(words).flatMap((prefixes) =>
      findRows(loadSearchIndex(), prefixes, MAX_RESULT_COUNT),
    ),
  ]);

  return [...rows]
    .slice(0, MAX_RESULT_COUNT)
    .map((row) => parseAirportRow(loadAirportTable(), row).airport);
}
