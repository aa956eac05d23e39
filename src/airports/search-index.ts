import { getSearchableText, type AirportTable } from "./airport-table";
import { foldText } from "./fold-text";
import { standardizeSpellings } from "./spellings";

export interface IndexEntry {
  row: string;
  /** Folded words, with a bar after each field and # around each region: " kapa | apa | centennial airport | denver | # colorado # ". */
  text: string;
}

/** Every list is in table order, which has the largest airports first. */
export interface SearchIndex {
  entries: IndexEntry[];
  /** Keyed by the first `KEY_LENGTH` characters of each word. */
  entriesByKey: Map<string, IndexEntry[]>;
  /** For each word, the position of the first entry that has it. */
  wordRanks: Map<string, number>;
}

const KEY_LENGTH = 3;

/** A query with no word of `KEY_LENGTH` characters searches only this many of the largest airports. */
const SHORT_QUERY_ENTRY_COUNT = 2_000;

/** Hermes has no JIT, so each step is one native call on the text of the whole table. */
function listEntryTexts(table: AirportTable): string[] {
  const tableText = table.rows
    .map((row) => ` ${getSearchableText(table, row)}`)
    .join("\n")
    // "McCall" and "O'Hare" become two words each, which a query can still join.
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(/['’]/g, " ");

  return standardizeSpellings(foldText(tableText))
    .replace(/[^a-z0-9 |;#\n]+/g, " ")
    .replace(/[|;]+/g, " | ")
    .replace(/#+/g, " # ")
    .replace(/ {2,}/g, " ")
    .split("\n");
}

/** Nearly a quarter of the entries are heliports. Their own key keeps them out of a search for Helena. */
function getKey(word: string): string {
  return word.startsWith("heli") ? "heli" : word.slice(0, KEY_LENGTH);
}

function joinToKeyLength(words: string[]): string {
  return words.reduce((text, word) =>
    text.length < KEY_LENGTH ? text + word : text,
  );
}

function addWord(index: SearchIndex, word: string, entry: IndexEntry): void {
  if (!index.wordRanks.has(word)) {
    index.wordRanks.set(word, index.entries.length);
  }

  // Most entries have this word and queries omit it, so it would only slow every search for "air".
  if (word === "airport") {
    return;
  }

  const key = getKey(word);
  const entries = index.entriesByKey.get(key);
  if (!entries) {
    index.entriesByKey.set(key, [entry]);
  } else if (entries[entries.length - 1] !== entry) {
    entries.push(entry);
  }
}

function addEntry(index: SearchIndex, entry: IndexEntry): void {
  const words = entry.text.match(/[a-z0-9]+/g) ?? [];

  words.forEach((word, wordIndex) => {
    addWord(index, word, entry);

    // A short word is also indexed with what follows it, so that "laguardia" finds "la guardia".
    if (word.length < KEY_LENGTH) {
      addWord(index, joinToKeyLength(words.slice(wordIndex)), entry);
    }
  });

  index.entries.push(entry);
}

export function createSearchIndex(table: AirportTable): SearchIndex {
  const index: SearchIndex = {
    entries: [],
    entriesByKey: new Map(),
    wordRanks: new Map(),
  };

  const texts = listEntryTexts(table);
  table.rows.forEach((row, rowIndex) => {
    addEntry(index, { row, text: texts[rowIndex] ?? "" });
  });

  return index;
}

/** The source of a pattern that matches `prefix` from the start of a word, whatever the spaces in it. */
export function createPrefixPattern(prefix: string): string {
  return ` ${[...prefix].join(" ?")}`;
}

/** The entries that can match `prefix`, or undefined if it is too short to have a key. */
function getCandidates(
  index: SearchIndex,
  prefix: string,
): IndexEntry[] | undefined {
  return prefix.length < KEY_LENGTH
    ? undefined
    : (index.entriesByKey.get(getKey(prefix)) ?? []);
}

function sortByRarity(index: SearchIndex, prefixes: string[]): string[] {
  const countCandidates = (prefix: string): number =>
    (getCandidates(index, prefix) ?? index.entries).length;

  return [...prefixes].sort(
    (left, right) => countCandidates(left) - countCandidates(right),
  );
}

/** The first `maxCount` entries in which each of `prefixes` starts a word, in `region` if one is given. */
export function findEntries(
  index: SearchIndex,
  { prefixes, region }: { prefixes: string[]; region?: string },
  maxCount: number,
): IndexEntry[] {
  const regionText = region === undefined ? "" : `# ${region} #`;
  const [rarestPrefix = "", ...otherPrefixes] = sortByRarity(index, prefixes);
  const candidates =
    getCandidates(index, rarestPrefix) ??
    index.entries.slice(0, SHORT_QUERY_ENTRY_COUNT);

  // Most candidates match `rarestPrefix`, so the other patterns reject them sooner.
  const patterns = [...otherPrefixes, rarestPrefix].map(
    (prefix) => new RegExp(createPrefixPattern(prefix)),
  );

  const matches: IndexEntry[] = [];
  for (const entry of candidates) {
    const { text } = entry;
    if (
      text.includes(regionText) &&
      patterns.every((pattern) => pattern.test(text))
    ) {
      matches.push(entry);
    }
    if (matches.length === maxCount) {
      break;
    }
  }

  return matches;
}
