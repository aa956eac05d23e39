import type { ServerContext } from "../../context.ts";
import type { Actor } from "../../actor.ts";
import { getJobSummary } from "../../views/job-summaries/get-job-summary.ts";
import { formatFileName } from "./pdf/content.ts";
import { renderSummaryPdfInPool } from "./pdf/render-pool.ts";

export async function downloadJobSummary(
  context: ServerContext,
  viewer: Actor,
  jobId: string,
): Promise<{ fileName: string; pdf: Buffer }> {
  // Every user shares the render pool, which one user's downloads could keep full.
  await context.rateLimiter.consumeQuota("summaryPdfsPerUser", viewer.id);

  const summary = await getJobSummary(context, viewer, jobId);

  return {
    fileName: formatFileName(summary),
    pdf: await renderSummaryPdfInPool(summary),
  };
}
