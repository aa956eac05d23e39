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

/** Free text, trimmed and otherwise kept as typed. Length is counted in code points. */
export function createTextSchema(
  { min, max }: Range,
  emptyMessage = "Required",
): z.ZodString {
  return z
    .string(emptyMessage)
    .trim()
    .refine((text) => text !== "", { error: emptyMessage, abort: true })
    .refine(isStorableText, "Remove the unreadable character")
    .refine((text) => [...text].length >= min, `Use at least ${min} characters`)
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

/** An optional text field. Empty and whitespace-only input become null. */
export function allowBlank(
  schema: z.ZodString,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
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

export const emailSchema = z
  .string("Enter your email address")
  .trim()
  .toLowerCase()
  .max(254, { error: "Use at most 254 characters", abort: true })
  .regex(z.regexes.email, "Enter an email address such as name@example.com");

/** Stored as digits with an optional leading plus sign. */
export const phoneSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s().\p{Dash}\p{Cf}]/gu, ""))
  .regex(
    new RegExp(
      `^\\+?\\d{${LIMITS.phoneDigitCount.min},${LIMITS.phoneDigitCount.max}}$`,
    ),
    "Enter a phone number with its area code and no extension",
  );

export function createCentsSchema({ min, max }: Range): z.ZodInt {
  const rangeMessage = `Enter an amount from ${formatCentsCompact(min)} to ${formatCentsCompact(max)}`;
  return z
    .int("Enter an amount in whole cents")
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}
