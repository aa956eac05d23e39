import { z } from "zod";
import { createHoursSchema } from "../../domain/pricing/hours.ts";
import {
  createPartsLinesSchema,
  partsAmountSchema,
  partsLineSchema,
} from "../../domain/quotes/parts-lines.ts";
import {
  allowBlank,
  clientIdSchema,
  createCentsSchema,
  createTextSchema,
  timestampInputSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

export const previewQuoteSchema = z
  .object({
    hours: createHoursSchema(LIMITS.quoteHours),
    rateCents: createCentsSchema(LIMITS.rateCents),
    calloutCents: createCentsSchema(LIMITS.calloutCents),
    partsLines: createPartsLinesSchema(partsAmountSchema).default([]),
  })
  .meta({ id: "PreviewQuoteRequest" });

export const offerQuoteSchema = z
  .object({
    clientId: clientIdSchema,
    etaAt: timestampInputSchema,
    ...previewQuoteSchema.shape,
    partsLines: createPartsLinesSchema(partsLineSchema).default([]),
    note: allowBlank(createTextSchema(LIMITS.noteLength)).default(null),
  })
  .meta({ id: "OfferQuoteRequest" });

export type PreviewQuoteInput = z.output<typeof previewQuoteSchema>;

export type OfferQuoteInput = z.output<typeof offerQuoteSchema>;
