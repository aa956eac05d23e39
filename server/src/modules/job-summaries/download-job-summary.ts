import type { ServerContext } from "../../context.ts";
import type { Actor } from "../../actor.ts";
import { getJobSummary } from "../../views/job-summaries/get-job-summary.ts";
import { formatFileName } from "./pdf/content.ts";
import { renderSummaryPdf } from "./pdf/render-summary-pdf.ts";

export async function downloadJobSummary(
  context: ServerContext,
  viewer: Actor,
  jobId: string,
): Promise<{ fileName: string; pdf: Buffer }> {
  // Rendering blocks the event loop, so one user's downloads could delay every other request.
  await context.rateLimiter.consumeQuota("summaryPdfsPerUser", viewer.id);

  const summary = await getJobSummary(context, viewer, jobId);

  return {
    fileName: formatFileName(summary),
    pdf: await renderSummaryPdf(summary),
  };
}
