import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import type { JobSummary } from "../../../views/job-summaries/schemas.ts";
import { formatDocumentTitle } from "./content.ts";
import { drawCharacterWarning } from "./draw-character-warning.ts";
import { drawHeader } from "./draw-header.ts";
import { drawOverview } from "./draw-overview.ts";
import { drawPartsList } from "./draw-parts-list.ts";
import { drawTextSections, type TextLayout } from "./draw-text-sections.ts";
import { FONTS, PAGE } from "./theme.ts";

const DEFAULT_LAYOUT: TextLayout = { fontSize: 10, columnCount: 1 };

/** In order of increasing density. */
const SINGLE_PAGE_LAYOUTS: TextLayout[] = [
  DEFAULT_LAYOUT,
  { fontSize: 8.5, columnCount: 1 },
  { fontSize: 7.5, columnCount: 1 },
  { fontSize: 7.5, columnCount: 2 },
  { fontSize: 6.5, columnCount: 1 },
  { fontSize: 6.5, columnCount: 2 },
  { fontSize: 6.5, columnCount: 3 },
];

function createDocument(
  summary: JobSummary,
  layout: TextLayout,
): PDFKit.PDFDocument {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: PAGE.margin,
    bufferPages: true,
    lang: "en",
    info: {
      Title: `${formatDocumentTitle(summary)}: ${summary.tailNumber}`,
      Author: "Rampside",
    },
  });
  for (const [name, font] of Object.entries(FONTS)) {
    document.registerFont(name, font);
  }

  drawHeader(document, summary);
  drawCharacterWarning(document, summary);
  drawOverview(document, summary);
  drawPartsList(document, summary.price.rows);
  drawTextSections(document, summary, layout);
  return document;
}

/** Uses the first layout that fits one page. Text that fits none continues on further pages. */
function createFittedDocument(summary: JobSummary): PDFKit.PDFDocument {
  for (const layout of SINGLE_PAGE_LAYOUTS) {
    const document = createDocument(summary, layout);
    if (document.bufferedPageRange().count === 1) {
      return document;
    }
  }

  return createDocument(summary, DEFAULT_LAYOUT);
}

/** Blocks its thread. The server calls it through `renderSummaryPdfInPool`. */
export function renderSummaryPdf(summary: JobSummary): Promise<Buffer> {
  const document = createFittedDocument(summary);
  document.end();

  return buffer(document);
}
