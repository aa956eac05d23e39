import type { PriceTerms } from "../pricing/calculate-price.ts";
import type { PartsLine, QuoteRow } from "../../db/schema/quotes.ts";
import { sumAmountCents } from "../pricing/price-rows.ts";

type PartsAmount = Pick<PartsLine, "amountCents">;

interface QuoteAmounts extends Pick<
  QuoteRow,
  "hoursTenths" | "rateCents" | "calloutCents"
> {
  partsLines: PartsAmount[];
}

export function getQuoteTerms(quote: QuoteAmounts): PriceTerms {
  return {
    labour: { hoursTenths: quote.hoursTenths, rateCents: quote.rateCents },
    calloutCents: quote.calloutCents,
    partsCents: sumAmountCents(quote.partsLines),
  };
}
