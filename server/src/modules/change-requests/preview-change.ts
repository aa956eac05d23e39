import type { ServerContext } from "../../context.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import type { PriceChange } from "../pricing/price-change-view.ts";
import { getJobWithRates } from "../pricing/queries.ts";
import { createChangeAmounts } from "./change-amounts.ts";
import { calculatePriceChange } from "./change-request-view.ts";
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
