/** The one spelling that both the index and the query use for each of these words. */
const STANDARD_SPELLINGS = new Map([
  ["aaf", "army air field"],
  ["afb", "air force base"],
  ["arpt", "airport"],
  ["fld", "field"],
  ["ft", "fort"],
  ["helipad", "heliport"],
  ["helistop", "heliport"],
  ["intl", "international"],
  ["meml", "memorial"],
  ["mt", "mount"],
  ["muni", "municipal"],
  ["natl", "national"],
  ["ntl", "national"],
  ["rgnl", "regional"],
  ["saint", "st"],
  ["sainte", "ste"],
  ["spb", "seaplane base"],
]);

const VARIANT_PATTERN = new RegExp(
  `\\b(?:${[...STANDARD_SPELLINGS.keys()].join("|")})\\b`,
  "g",
);

/** `text` is lower case: "ft smith rgnl" → "fort smith regional". */
export function standardizeSpellings(text: string): string {
  return text.replace(
    VARIANT_PATTERN,
    (word) => STANDARD_SPELLINGS.get(word) ?? word,
  );
}
