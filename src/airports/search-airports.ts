import type { Airport } from "../api/generated";
import { loadAirportTable, parseAirportRow } from "./airport-table";
import { listCorrections } from "./correct-typo";
import { interpretWords, listInterpretations, splitWords } from "./parse-query";
import { rankMatches } from "./rank-matches";
import {
  createSearchIndex,
  findEntries,
  type SearchIndex,
} from "./search-index";
import { standardizeSpellings } from "./spellings";

export const MAX_RESULT_COUNT = 20;

const CODE_QUERY_PATTERN = /^([a-z0-9]{3,4})( airport)?$/;

let searchIndex: SearchIndex | undefined;

/** Builds the index on the first call. */
export function loadSearchIndex(): SearchIndex {
  searchIndex ??= createSearchIndex(loadAirportTable());
  return searchIndex;
}

/** Airports can share a code, so the rows are ordered by the kind of code, as `AirportRecord.codes` is. */
function findRowsByCode(words: string[]): string[] {
  const [, code] = CODE_QUERY_PATTERN.exec(words.join(" ")) ?? [];
  if (code === undefined) {
    return [];
  }

  const upperCaseCode = code.toUpperCase();
  const prefixes = standardizeSpellings(code).split(" ");

  return findEntries(loadSearchIndex(), { prefixes }, Infinity)
    .filter(({ row }) => row.includes(upperCaseCode))
    .map(({ row }) => ({
      row,
      codeIndex: parseAirportRow(loadAirportTable(), row).codes.indexOf(
        upperCaseCode,
      ),
    }))
    .filter(({ codeIndex }) => codeIndex !== -1)
    .sort((left, right) => left.codeIndex - right.codeIndex)
    .map(({ row }) => row);
}

function findRowsByName(words: string[]): string[] {
  const index = loadSearchIndex();
  const rows = rankMatches(index, listInterpretations(words));
  if (rows.length > 0) {
    return rows;
  }

  const corrections = listCorrections(words, index.wordRanks);
  return rankMatches(index, corrections.flatMap(interpretWords));
}

/**
 * Lists the airports whose code is `query`, then those whose names, city and region contain its
 * words, largest and closest match first. If nothing matches, one typo is corrected.
 */
export function searchAirports(query: string): Airport[] {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }

  const rows = new Set([...findRowsByCode(words), ...findRowsByName(words)]);

  return [...rows]
    .slice(0, MAX_RESULT_COUNT)
    .map((row) => parseAirportRow(loadAirportTable(), row).airport);
}
