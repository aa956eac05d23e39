import { foldText } from "./fold-text";
import { REGIONS_BY_CODE } from "./region-codes";
import { standardizeSpellings } from "./spellings";

/** One possible meaning of a query. */
export interface Interpretation {
  prefixes: string[];
  region?: string;
  /** Added to the score of each match, in the units of `sizeRank`. */
  weight: number;
}

const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 40;

/** Words that people add to a name which does not contain them. */
const GENERIC_WORDS = [
  "airport",
  "aerodrome",
  "airfield",
  "airpark",
  "airstrip",
  "field",
  "international",
  "municipal",
  "regional",
  "the",
];

/** "Columbus IN" means Indiana, however large Columbus International is. */
const REGION_CODE_WEIGHT = 10;
const REGION_NAME_WEIGHT = 1;

/** "Austin Municipal" means the small airport of that name, not Austin's largest. */
const OMITTED_WORD_WEIGHT = -5;

export function splitWords(query: string): string[] {
  const words = foldText(query).match(/[a-z0-9]+/g) ?? [];

  return words
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** Reads the end of `words` as a state or province, if it can be one. */
function interpretRegion(words: string[]): Interpretation[] {
  const text = words
    .join(" ")
    .replace(/( airport| usa?| united states| canada)+$/, "");

  return [...REGIONS_BY_CODE].flatMap(([code, region]) =>
    [
      { suffix: ` ${code}`, weight: REGION_CODE_WEIGHT },
      { suffix: ` ${region}`, weight: REGION_NAME_WEIGHT },
    ]
      .filter(({ suffix }) => text.endsWith(suffix))
      .map(({ suffix, weight }) => ({
        prefixes: text.slice(0, -suffix.length).split(" "),
        region,
        weight,
      })),
  );
}

function standardizeWords(interpretation: Interpretation): Interpretation {
  const words = standardizeSpellings(interpretation.prefixes.join(" ")).split(
    " ",
  );
  const prefixes = words.filter((word) => word !== "airport");

  return {
    ...interpretation,
    prefixes: prefixes.length > 0 ? prefixes : words,
  };
}

/** The last word may be incomplete, so the start of a generic word counts there too. */
function omitGenericWords(interpretation: Interpretation): Interpretation[] {
  const { prefixes, weight } = interpretation;
  const specificPrefixes = prefixes.filter((prefix, index) =>
    index === prefixes.length - 1
      ? !GENERIC_WORDS.some((word) => word.startsWith(prefix))
      : !GENERIC_WORDS.includes(prefix),
  );
  if ([0, prefixes.length].includes(specificPrefixes.length)) {
    return [];
  }

  return [
    {
      ...interpretation,
      prefixes: specificPrefixes,
      weight: weight + OMITTED_WORD_WEIGHT,
    },
  ];
}

/** "Air Park" also means "Airpark". The index handles the reverse. */
function joinWords(interpretation: Interpretation): Interpretation[] {
  const { prefixes } = interpretation;

  return prefixes.length > 1
    ? [{ ...interpretation, prefixes: [prefixes.join("")] }]
    : [];
}

/** The meanings of `words` as they are spaced. */
export function interpretWords(words: string[]): Interpretation[] {
  return [...interpretRegion(words), { prefixes: words, weight: 0 }]
    .map(standardizeWords)
    .flatMap((meaning) => [meaning, ...omitGenericWords(meaning)]);
}

export function listInterpretations(words: string[]): Interpretation[] {
  return interpretWords(words).flatMap((meaning) => [
    meaning,
    ...joinWords(meaning),
  ]);
}
