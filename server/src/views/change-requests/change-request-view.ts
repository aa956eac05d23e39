import type { ChangeRequestRow } from "../../db/schema/change-requests.ts";
import type { UserRole } from "../../db/schema/users.ts";
import { convertTenthsToHours } from "../../domain/pricing/hours.ts";
import type { JobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { createPriceChangeView } from "../pricing/price-change-view.ts";
import type { ChangeRequest } from "./schemas.ts";

export function createChangeRequestView(
  changeRequest: ChangeRequestRow,
  jobWithRates: JobWithRates,
  viewerRole: UserRole | null,
): ChangeRequest {
  return {
    ...changeRequest,
    addHours: convertTenthsToHours(changeRequest.addHoursTenths),
    priceChange: createPriceChangeView(changeRequest, jobWithRates, viewerRole),
  };
}
