import PDFDocument from "pdfkit";
import { expect, it, vi } from "vitest";
import {
  MAX_QUEUED_RENDER_COUNT,
  renderSummaryPdfInPool,
} from "../../src/modules/job-summaries/pdf/render-pool.ts";
import { getJobSummary } from "../../src/views/job-summaries/get-job-summary.ts";
import { createDoneJob } from "../factories/jobs.ts";
import { context } from "../support/test-server.ts";

async function createSummary() {
  const { job, operator } = await createDoneJob();
  return getJobSummary(context, operator, job.id);
}

function startRenders(summary, renderCount) {
  return Array.from({ length: renderCount }, () =>
    renderSummaryPdfInPool(summary),
  );
}

it("lays out no text on the server's thread", async () => {
  const { job, operator } = await createDoneJob();
  const drawText = vi.spyOn(PDFDocument.prototype, "text");

  const response = await operator.client.get(`/jobs/${job.id}/summary.pdf`);

  expect(response.status).toBe(200);
  expect(drawText).not.toHaveBeenCalled();
});

it("refuses a render with 503 before any queued render has finished", async () => {
  const renders = startRenders(
    await createSummary(),
    2 * MAX_QUEUED_RENDER_COUNT,
  );

  const firstOutcome = await Promise.race(renders).catch((error) => error);
  await Promise.allSettled(renders);

  expect(firstOutcome).toMatchObject({ status: 503, code: "pdf_busy" });
});

it("renders again once a full queue has drained", async () => {
  const summary = await createSummary();
  await Promise.allSettled(startRenders(summary, 2 * MAX_QUEUED_RENDER_COUNT));

  const pdf = await renderSummaryPdfInPool(summary);

  expect(pdf.toString("latin1")).toMatch(/^%PDF-/);
});
