import { getAgreedPriceTerms } from "../../domain/jobs/job-price.ts";
import { convertTenthsToHours } from "../../domain/pricing/hours.ts";
import {
  createPriceChangeView,
  type PriceChange,
} from "../pricing/price-change-view.ts";
import type { JobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import type { UserRole } from "../../db/schema/users.ts";
import {
  getTermsAfterChange,
  getTermsBeforeChange,
  type ChangeAmounts,
} from "../../domain/change-requests/change-amounts.ts";
import type { ChangeRequest } from "./schemas.ts";
import type { ChangeRequestRow } from "../../db/schema/change-requests.ts";

export function calculatePriceChange(
  change: ChangeAmounts,
  { job, rates }: JobWithRates,
  viewerRole: UserRole | null,
): PriceChange {
  const oldTerms = getAgreedPriceTerms({
    ...job,
    ...getTermsBeforeChange(change),
  });
  const newTerms = getAgreedPriceTerms({
    ...job,
    ...getTermsAfterChange(change),
  });

  return createPriceChangeView(oldTerms, newTerms, rates, viewerRole);
}

export function createChangeRequestView(
  changeRequest: ChangeRequestRow,
  jobWithRates: JobWithRates,
  viewerRole: UserRole | null,
): ChangeRequest {
  return {
    ...changeRequest,
    addHours: convertTenthsToHours(changeRequest.addHoursTenths),
    priceChange: calculatePriceChange(changeRequest, jobWithRates, viewerRole),
  };
}
