import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { quoteStatus } from "../../db/schema/quotes.ts";
import { partsLineSchema } from "../../domain/quotes/parts-lines.ts";
import { quoteOutcomeSchema } from "../../domain/quotes/quote-outcome.ts";
import { jobSchema } from "../jobs/job-schema.ts";
import { mechanicSummarySchema } from "../mechanics/mechanic-summary.ts";
import { priceSchema } from "../pricing/price-view.ts";

const COMPARISON_DESCRIPTION =
  "Among two or more hireable quotes. Always false for a mechanic";

export const quoteSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    mechanicId: z.string(),
    mechanic: mechanicSummarySchema,
    status: z.enum(quoteStatus.enumValues).meta({ id: "QuoteStatus" }),
    isHireable: z
      .boolean()
      .describe("The quote is offered and its mechanic is still eligible"),
    matchedAircraftType: z
      .string()
      .nullable()
      .describe(
        "The type on the mechanic's profile that names the job's aircraft",
      ),
    etaAt: z.date(),
    hours: z.number(),
    rateCents: z.int(),
    calloutCents: z.int(),
    partsLines: z.array(partsLineSchema),
    partsCents: z.int(),
    partsNote: z.string(),
    note: z.string().nullable(),
    price: priceSchema,
    createdAt: z.date(),
  })
  .meta({ id: "Quote" });

const jobQuoteSchema = z
  .object({
    ...quoteSchema.shape,
    isSoonest: z.boolean().describe(COMPARISON_DESCRIPTION),
    isLowest: z.boolean().describe(COMPARISON_DESCRIPTION),
  })
  .meta({ id: "JobQuote" });

const openQuoteSchema = z
  .object({
    ...quoteSchema.shape,
    job: jobSchema
      .pick({
        id: true,
        tailNumber: true,
        aircraftType: true,
        airport: true,
        problem: true,
        urgency: true,
        expiresAt: true,
      })
      .meta({ id: "QuotedJob" }),
  })
  .meta({ id: "OpenQuote" });

const pastQuoteSchema = z
  .object({ ...openQuoteSchema.shape, outcome: quoteOutcomeSchema })
  .meta({ id: "PastQuote" });

export const pastQuotePageSchema = createPageSchema(
  "PastQuotePage",
  pastQuoteSchema,
);

export const jobQuotePageSchema = createPageSchema(
  "JobQuotePage",
  jobQuoteSchema,
);

export const openQuotePageSchema = createPageSchema(
  "OpenQuotePage",
  openQuoteSchema,
);

export const quoteDefaultsSchema = z
  .object({ rateCents: z.int().nullable(), calloutCents: z.int().nullable() })
  .meta({
    id: "QuoteDefaults",
    description: "Both are null before the mechanic's first quote",
  });

export type Quote = z.output<typeof quoteSchema>;
export type JobQuote = z.output<typeof jobQuoteSchema>;
export type OpenQuote = z.output<typeof openQuoteSchema>;
export type PastQuote = z.output<typeof pastQuoteSchema>;
export type QuoteDefaults = z.output<typeof quoteDefaultsSchema>;
