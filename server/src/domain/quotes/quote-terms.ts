import type { PriceTerms } from "../pricing/calculate-price.ts";
import type { PartsLine, QuoteRow } from "../../db/schema/quotes.ts";

type PartsAmount = Pick<PartsLine, "amountCents">;

interface QuoteAmounts extends Pick<
  QuoteRow,
  "hoursTenths" | "rateCents" | "calloutCents"
> {
  partsLines: PartsAmount[];
}

export function sumPartsCents(partsLines: PartsAmount[]): number {
  return partsLines.reduce((sum, line) => sum + line.amountCents, 0);
}

export function getQuoteTerms(quote: QuoteAmounts): PriceTerms {
  return {
    labour: { hoursTenths: quote.hoursTenths, rateCents: quote.rateCents },
    calloutCents: quote.calloutCents,
    partsCents: sumPartsCents(quote.partsLines),
  };
}
