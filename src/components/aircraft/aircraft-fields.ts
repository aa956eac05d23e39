import { z } from "zod";
import { LIMITS } from "../../api/generated/limits";
import {
  allowBlank,
  createTextSchema,
  type FieldSchema,
} from "../form/field-schemas";
import { INPUT_PRESETS } from "../form/input-presets";
import type { TextInputFieldProps } from "../ui";

function normalizeTailNumber(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\s\p{Cf}]/gu, "")
    .replace(/\p{Dash}/gu, "-")
    .toUpperCase();
}

/** Equal for C-GABC and cgabc, as on the server. */
export function createTailNumberKey(text: string): string {
  return normalizeTailNumber(text).replaceAll("-", "");
}

export const tailNumberSchema: FieldSchema<string> = z
  .string()
  .transform(normalizeTailNumber)
  .pipe(createTextSchema(LIMITS.tailNumberLength, "Enter the tail number"))
  .refine(
    (text) => /^[A-Z0-9-]*$/.test(text),
    "Use only letters, digits and hyphens",
  )
  .refine(
    (text) => /\w-*\w/.test(text),
    "Enter the tail number, such as N123AB",
  );

export const aircraftTypeSchema = allowBlank(
  createTextSchema(LIMITS.aircraftTypeLength, "Enter the aircraft type"),
);

export const TAIL_NUMBER_FIELD_PROPS = {
  ...INPUT_PRESETS.identifier,
  label: "Tail number",
  placeholder: "e.g. N123AB",
  returnKeyType: "next",
  submitBehavior: "submit",
} satisfies TextInputFieldProps;

export const AIRCRAFT_TYPE_FIELD_PROPS = {
  label: "Aircraft type (optional)",
  placeholder: "e.g. King Air B200",
  autoCapitalize: "words",
  autoComplete: "off",
  autoCorrect: false,
  returnKeyType: "done",
} satisfies TextInputFieldProps;
