import { formatJobLabel } from "../../../domain/jobs/job-label.ts";
import type { JobSummary } from "../../../views/job-summaries/schemas.ts";
import { formatDocumentTitle } from "./content.ts";
import { drawRow, drawText, FULL_WIDTH, type Column } from "./draw-text.ts";
import {
  COLORS,
  CONTENT_WIDTH,
  CORNER_RADIUS,
  LINE_HEIGHT_RATIO,
  PAGE,
  SECTION_GAP,
  TEXT_STYLES,
} from "./theme.ts";

const LOGO = {
  size: 38,
  viewBoxSize: 48,
  strokeWidth: 6,
  hexagonPath: "M24 4 41.3 14v20L24 44 6.7 34V14z",
  aircraftPath:
    "M24 9c1.4 0 2.2 2 2.2 4v7L37 26.5v3l-10.8-3.2v6.2l3.3 2.6v2.4L24 36l-5.5 1.5v-2.4l3.3-2.6v-6.2L11 29.5v-3L21.8 20v-7c0-2 .8-4 2.2-4z",
};
const WORDMARK_OFFSET = LOGO.size + 8;
const NOTICE_PADDING = 6;

function drawLogo(document: PDFKit.PDFDocument): void {
  document
    .save()
    .translate(PAGE.margin, document.y)
    .scale(LOGO.size / LOGO.viewBoxSize);
  document
    .path(LOGO.hexagonPath)
    .lineWidth(LOGO.strokeWidth)
    .lineJoin("round")
    .fillAndStroke(COLORS.accent, COLORS.accent);
  document.path(LOGO.aircraftPath).fill(COLORS.text).restore();
}

function drawTitle(
  document: PDFKit.PDFDocument,
  title: string,
  subtitle: string,
  column: Column,
): void {
  drawText(document, title, TEXT_STYLES.title, column);
  drawText(document, subtitle, TEXT_STYLES.label, column);
}

function drawNotice(document: PDFKit.PDFDocument, notice: string): void {
  const height =
    TEXT_STYLES.body.fontSize * LINE_HEIGHT_RATIO + 2 * NOTICE_PADDING;
  document
    .roundedRect(PAGE.margin, document.y, CONTENT_WIDTH, height, CORNER_RADIUS)
    .fillAndStroke(COLORS.noticeFill, COLORS.noticeBorder);

  document.y += NOTICE_PADDING;
  drawText(document, notice, TEXT_STYLES.body, {
    ...FULL_WIDTH,
    align: "center",
  });
  document.y += NOTICE_PADDING;
}

export function drawHeader(
  document: PDFKit.PDFDocument,
  summary: JobSummary,
): void {
  const { tailNumber, airport, notice } = summary;
  const jobLabel = formatJobLabel({
    tailNumber,
    airportCode: airport.displayCode,
  });
  const location = [airport.city, airport.region]
    .filter((name) => name !== "")
    .join(", ");
  const brandColumn = {
    x: PAGE.margin + WORDMARK_OFFSET,
    width: CONTENT_WIDTH - WORDMARK_OFFSET,
  };

  drawLogo(document);
  drawRow(document, [
    () =>
      drawTitle(
        document,
        "Rampside",
        formatDocumentTitle(summary),
        brandColumn,
      ),
    () =>
      drawTitle(document, jobLabel, location, {
        ...FULL_WIDTH,
        align: "right",
      }),
  ]);

  document.y += SECTION_GAP;
  drawNotice(document, notice);
}
