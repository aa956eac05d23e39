import type { Actor } from "../../actor.ts";
import { findMatchingAircraftType } from "../../domain/mechanics/aircraft-type-match.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { createMechanicSummary } from "../mechanics/mechanic-summary.ts";
import { convertTenthsToHours } from "../../domain/pricing/hours.ts";
import { createPriceView } from "../pricing/price-view.ts";
import { getEffectiveQuoteStatus } from "../../domain/quotes/quote-status.ts";
import { getQuoteTerms } from "../../domain/quotes/quote-terms.ts";
import type { Quote } from "./schemas.ts";
import type { QuoteViewRow } from "./select-quote-views.ts";

export function createQuoteView(
  row: QuoteViewRow,
  viewer: Actor,
  now: Date,
): Quote {
  const { quote, job, operator, mechanic, profile } = row;
  const status = getEffectiveQuoteStatus(quote, job, now);
  const terms = getQuoteTerms(quote);

  // The job's fee rate is the hired mechanic's, and does not apply to the other quotes.
  const feePercent = status === "hired" ? job.feePercent : null;
  const rates = getPriceRates({ ...job, feePercent }, operator, profile?.level);

  return {
    ...quote,
    status,
    isHireable: status === "offered" && row.isEligible,
    mechanic: createMechanicSummary(mechanic, profile),
    matchedAircraftType:
      row.aircraftTypes &&
      findMatchingAircraftType(row.aircraftTypes, job.aircraftType),
    hours: convertTenthsToHours(quote.hoursTenths),
    partsCents: terms.partsCents,
    partsNote: quote.partsLines.map((line) => line.description).join(", "),
    price: createPriceView(terms, rates, viewer.role),
  };
}
