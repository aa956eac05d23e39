import type { ServerContext } from "../../context.ts";
import type { Actor } from "../../actor.ts";
import {
  createPriceChangeView,
  type PriceChange,
} from "../../views/pricing/price-change-view.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import {
  assertBillStaysPositive,
  createChangeAmounts,
} from "../../domain/change-requests/change-amounts.ts";
import { getAdditions, type PreviewChangeInput } from "./schemas.ts";

export async function previewChange(
  { db }: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: PreviewChangeInput,
): Promise<PriceChange> {
  const jobWithRates = await getJobWithRates(db, jobId, mechanic);
  const additions = getAdditions(input);
  assertBillStaysPositive(jobWithRates.job, additions);

  const change = createChangeAmounts(jobWithRates.job, additions);
  return createPriceChangeView(change, jobWithRates, mechanic.role);
}
