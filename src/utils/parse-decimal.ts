type DecimalResult =
  | { scaledValue: number }
  | { error: "empty" | "negative" | "malformed" | "too_precise" };

/** Each pattern captures the integer part and the fraction. The first match wins. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,500.25
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 500,25
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/, // 1.500,25
  /^(\d*)(?:[.,](\d*))?$/, // 1500.25, 12,50, .5
];

/** Three digits after a separator could be a thousands group, as in 1.500. */
const AMBIGUOUS_FRACTION_LENGTH = 3;

/** Parses `text` into an integer scaled by 10^decimalPlaces, with no floating-point step. */
export function parseDecimal(
  text: string,
  decimalPlaces: number,
): DecimalResult {
  const trimmedText = text.trim();
  if (trimmedText === "") {
    return { error: "empty" };
  }

  if (/^[-−–]/.test(trimmedText)) {
    return { error: "negative" };
  }

  const match = NUMBER_PATTERNS.map((pattern) =>
    pattern.exec(trimmedText),
  ).find((result) => result !== null);
  if (!match || !/\d/.test(trimmedText)) {
    return { error: "malformed" };
  }

  const [, integerPart = "", fraction = ""] = match;
  const significantFraction = fraction.replace(/0+$/, "");
  if (
    significantFraction.length > decimalPlaces ||
    fraction.length === AMBIGUOUS_FRACTION_LENGTH
  ) {
    return { error: "too_precise" };
  }

  return {
    scaledValue: Number(
      integerPart.replace(/\D/g, "") +
        significantFraction.padEnd(decimalPlaces, "0"),
    ),
  };
}
