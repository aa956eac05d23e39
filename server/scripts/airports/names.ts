import type { OurAirportsRow } from "./csv-files.ts";

const CODE_KEYWORD_PATTERN = /^[A-Z0-9]{3,4}$/;

function removeAccents(text: string): string {
  return text.normalize("NFD").replace(/\p{Mark}/gu, "");
}

function listWords(text: string): string[] {
  return (
    removeAccents(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

function removeSpacingAndCase(text: string): string {
  return text.toLowerCase().replace(/[\s.]/g, "");
}

/** The FAA writes "Laguardia", "Mc Call" and "Ntl", which people write "LaGuardia", "McCall" and "National". */
export function correctSpelling(name: string, otherSpelling = ""): string {
  const isSameName =
    removeSpacingAndCase(name) === removeSpacingAndCase(otherSpelling);

  return (isSameName ? otherSpelling : name)
    .replace(/\bMc (?=[A-Z])/g, "Mc")
    .replace(/\bNtl\b/g, "National");
}

function listKeywords(row: OurAirportsRow): string[] {
  return row.keywords.split(/[,;|]/).map((keyword) => keyword.trim());
}

/** Former codes, and city codes such as NYC. */
export function listOtherCodes(row: OurAirportsRow): string[] {
  const { ident, icao_code, gps_code, iata_code, local_code } = row;

  return [ident, icao_code, gps_code, iata_code, local_code]
    .concat(listKeywords(row))
    .filter((code) => CODE_KEYWORD_PATTERN.test(code));
}

/**
 * The names in `row` that add a word to `knownText`. They are only searched, so they are reduced
 * to ASCII, which Hermes stores in one byte per character.
 */
export function listAliases(row: OurAirportsRow, knownText: string): string[] {
  const knownWords = new Set(["airport", ...listWords(knownText)]);
  const aliases: string[] = [];

  for (const name of [row.name, row.municipality, ...listKeywords(row)]) {
    const alias = removeAccents(name)
      .replace(/[\p{Dash};|]/gu, " ")
      .replace(/[‘’]/g, "'")
      .replace(/ Airport$/, "");
    const words = listWords(alias);

    if (
      /^[\x20-\x7e]+$/.test(alias) &&
      !CODE_KEYWORD_PATTERN.test(alias) &&
      words.some((word) => !knownWords.has(word))
    ) {
      aliases.push(alias);
      words.forEach((word) => knownWords.add(word));
    }
  }

  return aliases;
}
