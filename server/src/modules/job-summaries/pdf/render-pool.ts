import { extname } from "node:path";
import { Piscina } from "piscina";
import { ApiError } from "../../../errors.ts";
import { MINUTE_MS, SECOND_MS } from "../../../utils/time.ts";
import type { JobSummary } from "../../../views/job-summaries/schemas.ts";

const MAX_THREAD_COUNT = 2;
export const MAX_QUEUED_RENDER_COUNT = 8;
/** Includes the time in the queue. */
const RENDER_TIMEOUT_MS = 45 * SECOND_MS;

// The build renames ".ts" to ".js" in imports only, so the extension is taken from this file.
const WORKER_URL = new URL(
  `render-summary-pdf${extname(import.meta.url)}`,
  import.meta.url,
);

/** Threads start on demand, and an idle thread does not keep the process alive. */
const pool = new Piscina<JobSummary, Uint8Array>({
  minThreads: 0,
  maxThreads: MAX_THREAD_COUNT,
  idleTimeout: 5 * MINUTE_MS,
});

function createBusyError(message: string): ApiError {
  return new ApiError({
    status: 503,
    code: "pdf_busy",
    title: "We are preparing many PDFs right now. Try again in a moment.",
    message,
    retryAfterSeconds: 5,
  });
}

/** Runs `renderSummaryPdf` in a worker thread, because its text layout can take seconds. */
export async function renderSummaryPdfInPool(
  summary: JobSummary,
): Promise<Buffer> {
  if (pool.queueSize >= MAX_QUEUED_RENDER_COUNT) {
    throw createBusyError(`the PDF queue holds ${pool.queueSize} renders`);
  }

  const signal = AbortSignal.timeout(RENDER_TIMEOUT_MS);
  try {
    const pdf = await pool.run(summary, {
      filename: WORKER_URL.href,
      name: "renderSummaryPdf",
      signal,
    });
    return Buffer.from(pdf);
  } catch (error) {
    throw signal.aborted
      ? createBusyError(`the PDF render exceeded ${RENDER_TIMEOUT_MS} ms`)
      : error;
  }
}
