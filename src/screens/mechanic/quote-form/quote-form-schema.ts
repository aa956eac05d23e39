import type { Control } from "react-hook-form";
import { z } from "zod";
import type {
  PreviewQuoteRequest,
  Quote,
  QuoteDefaults,
} from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  allowBlank,
  createHoursSchema,
  createMoneySchema,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { formatCentsForInput } from "../../../utils/money";
import { parseBlankAsZero } from "../common/parse-blank-as-zero";

const partsLineSchema = z.object({
  description: createTextSchema(LIMITS.partDescriptionLength, "Name the part"),
  amountCents: createMoneySchema(LIMITS.partsCents, "Enter the part's price"),
});

export const quoteFormSchema = z.object({
  etaAt: z.string().min(1, "Pick when you can arrive"),
  hours: createHoursSchema(LIMITS.quoteHours),
  rateCents: createMoneySchema(LIMITS.rateCents, "Enter your rate"),
  calloutCents: parseBlankAsZero(createMoneySchema(LIMITS.calloutCents)),
  partsLines: z.array(partsLineSchema),
  note: allowBlank(createTextSchema(LIMITS.noteLength, "Write a note")),
});

const previewTermsSchema = quoteFormSchema
  .pick({ hours: true, rateCents: true, calloutCents: true })
  .extend({ partsLines: z.array(partsLineSchema.pick({ amountCents: true })) });

/** The text of each field. Fields are named after the request values that they are parsed into. */
export type QuoteFormValues = z.input<typeof quoteFormSchema>;

export type QuoteFormControl = Control<
  QuoteFormValues,
  unknown,
  z.output<typeof quoteFormSchema>
>;

/** Null while a price field is invalid. A part with no price yet is left out. */
export function parsePreviewTerms(
  values: QuoteFormValues,
): PreviewQuoteRequest | null {
  const partsLines = values.partsLines.filter(
    (line) => line.amountCents.trim() !== "",
  );
  return previewTermsSchema.safeParse({ ...values, partsLines }).data ?? null;
}

function formatOptionalAmount(cents: number | null = null): string {
  return cents === null ? "" : formatCentsForInput(cents);
}

export function createNewQuoteValues(
  defaults: QuoteDefaults | undefined,
): QuoteFormValues {
  return {
    etaAt: "",
    hours: "",
    rateCents: formatOptionalAmount(defaults?.rateCents),
    calloutCents: formatOptionalAmount(defaults?.calloutCents),
    partsLines: [],
    note: "",
  };
}

export function createRevisionValues(quote: Quote): QuoteFormValues {
  return {
    ...createNewQuoteValues(quote),
    etaAt: quote.etaAt,
    hours: String(quote.hours),
    partsLines: quote.partsLines.map(({ description, amountCents }) => ({
      description,
      amountCents: formatCentsForInput(amountCents),
    })),
    note: quote.note ?? "",
  };
}
