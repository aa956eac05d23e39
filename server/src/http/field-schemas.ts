import { z } from "zod";
import { LIMITS, type Range } from "../limits.ts";
import { formatCentsCompact } from "../utils/format.ts";

/** Lower-cased, because ids are also compared and emitted as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const userIdParamsSchema = z.object({ userId: idSchema });

export const clientIdSchema = z
  .string()
  .regex(/^[\x21-\x7e]{1,100}$/, "Use 1 to 100 printable ASCII characters");

export const timestampInputSchema = z.iso
  .datetime({ offset: true, error: "Enter a date and time" })
  .transform((text) => new Date(text))
  .refine(
    (date) => date.getTime() >= 0 && date.getUTCFullYear() < 2200,
    "Enter a date between 1970 and 2199",
  );

/** PostgreSQL's text type cannot store NUL or an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes("\0") && text.isWellFormed();
}

/** Control and format characters, combining marks, and the fillers and braille blank that draw nothing. */
const INVISIBLE_PATTERN =
  /[\p{Cc}\p{Cf}\p{Mark}\u115f\u1160\u2800\u3164\uffa0]/gu;

function isBlank(text: string): boolean {
  return text.replace(INVISIBLE_PATTERN, "").trim() === "";
}

/** Free text, trimmed and otherwise kept as typed. Length is counted in code points. */
export function createTextSchema(
  { min, max }: Range,
  emptyMessage = "Required",
): z.ZodString {
  return z
    .string(emptyMessage)
    .trim()
    .refine((text) => !isBlank(text), { error: emptyMessage, abort: true })
    .refine(isStorableText, "Remove the unreadable character")
    .refine(
      (text) => [...text.replace(/\p{Cf}/gu, "").trim()].length >= min,
      `Use at least ${min} characters`,
    )
    .refine(
      (text) => [...text].length <= max,
      `Use at most ${max.toLocaleString("en-US")} characters`,
    )
    .meta({ minLength: min, maxLength: max });
}

/** Text for one line, such as a name. Runs of whitespace become one space. */
export function createLineSchema(
  range: Range,
  emptyMessage?: string,
): z.ZodString {
  return createTextSchema(range, emptyMessage).overwrite((text) =>
    text.replace(/\s+/g, " "),
  );
}

/** An optional text field. Input with no visible character becomes null. */
export function allowBlank(
  schema: z.ZodString,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text === null || isBlank(text) ? null : text))
    .pipe(schema.nullable());
}

export const nameSchema = createLineSchema(LIMITS.nameLength, "Enter a name");

export const reasonSchema = createTextSchema(
  LIMITS.noteLength,
  "Give a reason",
);

export const reasonBodySchema = z
  .object({ reason: reasonSchema })
  .meta({ id: "ReasonRequest" });

export function createCentsSchema({ min, max }: Range): z.ZodInt {
  const rangeMessage = `Enter an amount from ${formatCentsCompact(min)} to ${formatCentsCompact(max)}`;
  return z
    .int("Enter an amount in whole cents")
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}
