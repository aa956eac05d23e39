import type { JobSummary } from "../../../views/job-summaries/schemas.ts";
import { formatStars } from "./content.ts";
import { drawRow, drawText, getColumn, splitLines } from "./draw-text.ts";
import { SECTION_GAP, TEXT_STYLES, type TextStyle } from "./theme.ts";

export interface TextLayout {
  fontSize: number;
  /** Applies to the work summary, which can be a checklist of many short lines. */
  columnCount: number;
}

const HEADING_GAP = 2;

function drawHeading(document: PDFKit.PDFDocument, heading: string): void {
  document.y += SECTION_GAP;
  drawText(document, heading.toUpperCase(), TEXT_STYLES.heading);
  document.y += HEADING_GAP;
}

/** Unlike `drawText`, this cannot continue on a second page. */
function drawInColumns(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  columnCount: number,
): void {
  const lines = splitLines(text);
  const linesPerColumn = Math.ceil(lines.length / columnCount);
  const columnTexts = Array.from({ length: columnCount }, (_, index) =>
    lines
      .slice(index * linesPerColumn, (index + 1) * linesPerColumn)
      .join("\n"),
  );

  drawRow(
    document,
    columnTexts.map(
      (columnText, index) => () =>
        drawText(document, columnText, style, getColumn(index, columnCount)),
    ),
  );
}

export function drawTextSections(
  document: PDFKit.PDFDocument,
  { problem, workSummary, review }: JobSummary,
  { fontSize, columnCount }: TextLayout,
): void {
  const style = { ...TEXT_STYLES.body, fontSize };

  drawHeading(document, "Problem reported");
  drawText(document, problem, style);

  drawHeading(document, "Work done");
  if (columnCount === 1) {
    drawText(document, workSummary, style);
  } else {
    drawInColumns(document, workSummary, style, columnCount);
  }

  if (review) {
    drawHeading(document, `Operator’s review  ${formatStars(review.stars)}`);
  }
  if (review?.text) {
    drawText(document, review.text, style);
  }
}
