import { foldText } from "./fold-text";
import { REGIONS_BY_CODE } from "./region-codes";

/** How most rows of the table spell these words. */
const TABLE_SPELLINGS = new Map([
  ["intl", "international"],
  ["rgnl", "regional"],
  ["fld", "field"],
  ["ft", "fort"],
  ["mt", "mount"],
  ["saint", "st"],
]);

export function splitWords(query: string): string[] {
  return [...new Set(foldText(query).match(/[a-z0-9]+/g))];
}

/** Reads a last word such as "tx" as a region first, and then as the start of any word. */
function listRegionVariants(words: string[]): string[][] {
  const region = REGIONS_BY_CODE.get(words.at(-1) ?? "");
  if (region === undefined || words.length === 1) {
    return [words];
  }

  // The region ends its line in the index, so the line break excludes a city of the same name.
  return [[...words.slice(0, -1), `${region}\n`], words];
}

function applyTableSpellings(words: string[]): string[] {
  return words.map((word) => TABLE_SPELLINGS.get(word) ?? word);
}

/** The lists of word prefixes to search for, with the most likely meaning of `words` first. */
export function listQueryVariants(words: string[]): string[][] {
  const variants = listRegionVariants(words).map(applyTableSpellings);

  return words.some((word) => TABLE_SPELLINGS.has(word))
    ? [...variants, words]
    : variants;
}
