/** PDFKit has no font fallback and exposes no glyph lookup, so each font's coverage is listed here. */
import type { FontName } from "./theme.ts";

export interface TextRun {
  text: string;
  font: FontName;
}

/** Plus Jakarta Sans. Each item is part of a regular expression's character class. */
const BRAND_CHARACTERS = [
  " -~¡-¬®-ňŊ-žȘ-ț", // Latin
  "ƠơƯưẠ-ỹ", // Vietnamese
  "‐‒-―‘-‚“-„†-•…‰′″‹›⁄€฿™", // Punctuation and currencies
  "ΔΩπ⅓⅔⅛-⅞∂∅∆∏∑−∕∙√∞∫≈≠≤≥", // Mathematics
  "←-↙↰-↳■□▲△▷▼▽◁◆◇◊○●★☆", // Arrows and shapes
].join("");

/** Noto Sans. */
const FALLBACK_CHARACTERS = [
  " -~\u00A1-\u036F\u1E00-\u1EFF", // Latin and combining marks
  "\u0386-\u03E1\u1F00-\u1FFE", // Greek
  "\u0400-\u052F", // Cyrillic
  "\u2000-\u209C\u20A0-\u20C0\u2100-\u215F\uFFFD", // Punctuation, currencies and fractions
].join("");

/** Noto Sans SC. */
const CHINESE_JAPANESE_CHARACTERS = [
  "\u3001-\u303F\uFF01-\uFF9F", // Punctuation, full-width and half-width forms
  "\u3041-\u3096\u309B-\u30FF", // Kana
  "\u3400-\u4DB5\u4E00-\u9FEF", // Han
].join("");

/** Noto Sans KR. */
const KOREAN_CHARACTERS = "\u3131-\u3163\uAC00-\uD7A3";

const BRAND_TEXT_PATTERN = new RegExp(`^[${BRAND_CHARACTERS}]*$`, "u");
const CHINESE_JAPANESE_PATTERN = new RegExp(
  `[${CHINESE_JAPANESE_CHARACTERS}]`,
  "u",
);
const KOREAN_PATTERN = new RegExp(`[${KOREAN_CHARACTERS}]`, "u");
// A Korean run includes its spaces, so that a sentence is drawn as one run.
const FONT_RUN_PATTERN = new RegExp(
  `([${FALLBACK_CHARACTERS}]+|[${CHINESE_JAPANESE_CHARACTERS}]+|[${KOREAN_CHARACTERS}][ ${KOREAN_CHARACTERS}]*)`,
  "u",
);
const UNSUPPORTED_CHARACTER_PATTERN = new RegExp(
  `\\p{Unassigned}|[^${BRAND_CHARACTERS}${FALLBACK_CHARACTERS}${CHINESE_JAPANESE_CHARACTERS}${KOREAN_CHARACTERS}\\p{Emoji}\\p{Emoji_Component}]`,
  "gu",
);

// Digits, # and * have the Emoji property, but are emoji only as part of a keycap.
const EMOJI_RUN_PATTERN =
  /((?:[#*\d]\uFE0F?\u20E3|(?![#*\d])[\p{Emoji}\p{Emoji_Component}])+)/u;

// PDFKit takes quadratic time to wrap a word that is wider than a line, so long words are split first.
const LONG_WORD_CHUNK_PATTERN = /(\S{24})/u;

export const REPLACEMENT_CHARACTER = "\uFFFD";

/** Replaces characters that no embedded font has with equivalents that one does. */
function normalizeCharacters(text: string): string {
  return text
    .normalize()
    .replaceAll("\t", "    ")
    .replace(/\s/g, " ")
    .replaceAll("\uFE0E", "")
    .replaceAll("✓", "✔");
}

/** True if `splitRuns` would replace a character of `text` with `REPLACEMENT_CHARACTER`. */
export function hasUnsupportedCharacters(text: string): boolean {
  return normalizeCharacters(text).search(UNSUPPORTED_CHARACTER_PATTERN) >= 0;
}

function selectFont(segment: string, brandFont: FontName): FontName {
  if (CHINESE_JAPANESE_PATTERN.test(segment)) {
    return "chineseJapanese";
  }

  if (KOREAN_PATTERN.test(segment)) {
    return "korean";
  }

  return BRAND_TEXT_PATTERN.test(segment) ? brandFont : "fallback";
}

/** The fallback font also draws the adjacent Latin text, so that the font does not change within a word. */
function splitByFont(text: string, brandFont: FontName): TextRun[] {
  if (EMOJI_RUN_PATTERN.test(text)) {
    return [{ text, font: "emoji" }];
  }

  if (BRAND_TEXT_PATTERN.test(text)) {
    return [{ text, font: brandFont }];
  }

  return text.split(FONT_RUN_PATTERN).map((segment) => ({
    text: segment,
    font: selectFont(segment, brandFont),
  }));
}

function splitLongWords({ text, font }: TextRun): TextRun[] {
  return text
    .split(LONG_WORD_CHUNK_PATTERN)
    .map((chunk) => ({ text: chunk, font }));
}

/** Splits `line` into runs, each with a font that has all of its characters. */
export function splitRuns(line: string, brandFont: FontName): TextRun[] {
  return normalizeCharacters(line)
    .replace(UNSUPPORTED_CHARACTER_PATTERN, REPLACEMENT_CHARACTER)
    .split(EMOJI_RUN_PATTERN)
    .flatMap((text) => splitByFont(text, brandFont))
    .flatMap(splitLongWords)
    .filter((run) => run.text !== "");
}
