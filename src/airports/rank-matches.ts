import { getSizeRank, loadAirportTable } from "./airport-table";
import type { Interpretation } from "./parse-query";
import {
  createPrefixPattern,
  findEntries,
  type SearchIndex,
} from "./search-index";

/** Only this many of an interpretation's largest matches are scored. */
const MAX_CANDIDATE_COUNT = 40;

interface PhraseBonus {
  pattern: RegExp;
  /** In the units of `sizeRank`. */
  points: number;
}

/** Each pattern requires a later bar, so a match on the region alone earns no bonus. */
function listPhraseBonuses(prefixes: string[]): PhraseBonus[] {
  const phrase = createPrefixPattern(prefixes.join(""));
  const inFieldPattern = new RegExp(`${phrase}.*\\|`);
  const wholeWordsPattern = new RegExp(`${phrase} .*\\|`);
  const fieldStartPattern = new RegExp(`\\|${phrase}.*\\|`);
  const wholeFieldPattern = new RegExp(`\\|${phrase}( airport)? \\|`);

  return [
    { pattern: inFieldPattern, points: 1 },
    { pattern: wholeWordsPattern, points: 1 },
    { pattern: fieldStartPattern, points: 1 },
    { pattern: wholeFieldPattern, points: 1.5 },
  ];
}

function sumBonuses(bonuses: PhraseBonus[], text: string): number {
  return bonuses.reduce(
    (sum, { pattern, points }) => (pattern.test(text) ? sum + points : sum),
    0,
  );
}

/** The table rows that match any of `interpretations`, by their size and how closely they match. */
export function rankMatches(
  index: SearchIndex,
  interpretations: Interpretation[],
): string[] {
  const matches = interpretations.flatMap((interpretation) => {
    const entries = findEntries(index, interpretation, MAX_CANDIDATE_COUNT);
    if (entries.length === 0) {
      return [];
    }

    const bonuses = listPhraseBonuses(interpretation.prefixes);

    return entries.map(({ row, text }) => ({
      row,
      score:
        interpretation.weight +
        getSizeRank(loadAirportTable(), row) +
        sumBonuses(bonuses, text),
    }));
  });

  return matches
    .sort((left, right) => right.score - left.score)
    .map(({ row }) => row);
}
