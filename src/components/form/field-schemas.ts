import { z } from "zod";
import { LIMITS } from "../../api/generated/limits";
import { formatCentsCompact } from "../../utils/money";
import { parseDecimal } from "../../utils/parse-decimal";

interface Range {
  min: number;
  max: number;
}

/** Turns the text of a form field into its value. */
export type FieldSchema<Value> = z.ZodType<Value, string>;

/** Control and format characters, combining marks, and the fillers and braille blank that draw nothing. */
const INVISIBLE_PATTERN =
  /[\p{Cc}\p{Cf}\p{Mark}\u115f\u1160\u2800\u3164\uffa0]/gu;

function isBlank(text: string): boolean {
  return text.replace(INVISIBLE_PATTERN, "").trim() === "";
}

/** Forms that work offline cannot wait for the server's check. Length is counted in code points, as on the server. */
export function createTextSchema(
  { min, max }: Range,
  emptyMessage: string,
): FieldSchema<string> {
  return z
    .string()
    .trim()
    .refine((text) => !isBlank(text), emptyMessage)
    .refine((text) => [...text].length >= min, `Use at least ${min} characters`)
    .refine(
      (text) => [...text].length <= max,
      `Use at most ${max.toLocaleString("en-US")} characters`,
    );
}

/** Parses a blank field as null, and any other text with `schema`. */
export function allowBlank<Value>(
  schema: FieldSchema<Value>,
): FieldSchema<Value | null> {
  return z
    .string()
    .transform((text) => (isBlank(text) ? null : text))
    .pipe(schema.nullable());
}

interface DecimalField {
  decimalPlaces: number;
  /** A unit that people type beside the number. */
  unitPattern: RegExp;
  messages: Record<"empty" | "negative" | "malformed" | "too_precise", string>;
}

function createDecimalSchema({
  decimalPlaces,
  unitPattern,
  messages,
}: DecimalField): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseDecimal(
      text.trim().replace(unitPattern, ""),
      decimalPlaces,
    );
    if ("error" in result) {
      context.addIssue(messages[result.error]);
      return z.NEVER;
    }

    return result.scaledValue;
  });
}

/** Parses dollars as people type them into integer cents. */
export function createMoneySchema(
  { min, max }: Range,
  emptyMessage = "Enter an amount",
): FieldSchema<number> {
  return createDecimalSchema({
    decimalPlaces: 2,
    unitPattern: /^(us)?\$|^usd|(\$|usd)$/gi,
    messages: {
      empty: emptyMessage,
      negative: "The amount cannot be negative",
      malformed: "Use digits only, such as 1,500 or 12.50",
      too_precise: "Use at most two decimals. Write thousands as 1,500",
    },
  }).refine(
    (cents) => cents >= min && cents <= max,
    `Enter an amount from ${formatCentsCompact(min)} to ${formatCentsCompact(max)}`,
  );
}

export function createHoursSchema({ min, max }: Range): FieldSchema<number> {
  return createDecimalSchema({
    decimalPlaces: 1,
    unitPattern: /h(ou)?r?s?$/i,
    messages: {
      empty: "Enter the hours",
      negative: "Hours cannot be negative",
      malformed: "Use digits only, such as 2.5",
      too_precise: "Use tenths of an hour, such as 2.2 or 2.3",
    },
  })
    .transform((tenths) => tenths / 10)
    .refine(
      (hours) => hours >= min && hours <= max,
      `Enter ${min} to ${max} hours`,
    );
}

export const nameSchema = createTextSchema(LIMITS.nameLength, "Enter a name");

/** For a field that holds null until the user has picked a value. */
export function createPickedValueSchema<Value>(
  missingMessage: string,
): z.ZodType<Value, Value | null> {
  return z.custom<Value>((value) => value !== null, missingMessage);
}
