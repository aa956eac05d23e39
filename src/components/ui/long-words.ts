import { Dimensions } from "react-native";

/** A shorter word fits every column at every font scale. */
const LONG_WORD_PATTERN = /\p{L}{16,}/gu;

/** The average width of a letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.58;

/** What the screen's margins, a card's padding, an avatar and a chevron take from a row. */
const ROW_INSETS_WIDTH = 150;

export function hasLongWord(text: string): boolean {
  return text.search(LONG_WORD_PATTERN) !== -1;
}

/** The largest font scale at which each word of `text` fits one line of a row. It is at least 1. */
export function getFittingFontScale(text: string, fontSize: number): number {
  const longWords = text.match(LONG_WORD_PATTERN);
  if (longWords === null) {
    return Infinity;
  }

  const letterCount = Math.max(...longWords.map((word) => word.length));
  const wordWidth = letterCount * fontSize * LETTER_WIDTH_RATIO;
  const lineWidth = Dimensions.get("window").width - ROW_INSETS_WIDTH;
  return Math.max(1, lineWidth / wordWidth);
}
