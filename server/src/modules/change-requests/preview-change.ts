import type { ServerContext } from "../../context.ts";
import type { Actor } from "../../actor.ts";
import type { PriceChange } from "../../views/pricing/price-change-view.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { createChangeAmounts } from "../../domain/change-requests/change-amounts.ts";
import { calculatePriceChange } from "../../views/change-requests/change-request-view.ts";
import type { PreviewChangeInput } from "./schemas.ts";

export async function previewChange(
  { db }: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: PreviewChangeInput,
): Promise<PriceChange> {
  const jobWithRates = await getJobWithRates(db, jobId, mechanic);
  const change = createChangeAmounts(jobWithRates.job, input);

  return calculatePriceChange(change, jobWithRates, mechanic.role);
}
