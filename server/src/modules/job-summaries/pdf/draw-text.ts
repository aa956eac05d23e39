import { splitRuns } from "./text-runs.ts";
import {
  COLUMN_GAP,
  CONTENT_WIDTH,
  LINE_HEIGHT_RATIO,
  PAGE,
  type TextStyle,
} from "./theme.ts";

export interface Column {
  x: number;
  width: number;
  align?: "center" | "right";
}

export const FULL_WIDTH: Column = { x: PAGE.margin, width: CONTENT_WIDTH };

export function getColumn(index: number, columnCount: number): Column {
  const width = (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;
  return { x: PAGE.margin + index * (width + COLUMN_GAP), width };
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

function drawLine(
  document: PDFKit.PDFDocument,
  line: string,
  style: TextStyle,
  column: Column,
): void {
  const lineHeight = style.fontSize * LINE_HEIGHT_RATIO;
  const runs = splitRuns(line, style.font);
  if (runs.length === 0) {
    document.y += lineHeight;
  }

  document.x = column.x;
  for (const [index, run] of runs.entries()) {
    document.font(run.font);
    document.text(run.text, {
      width: column.width,
      align: column.align,
      continued: index < runs.length - 1,
      // The fonts' own metrics differ, so all are given the same baseline and line height.
      baseline: -style.fontSize,
      lineGap: lineHeight - document.currentLineHeight(true),
    });
  }
}

/** Draws wrapped text at `document.y`, and moves `document.y` below it. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  column: Column = FULL_WIDTH,
): void {
  document.fontSize(style.fontSize).fillColor(style.color);

  for (const line of splitLines(text)) {
    drawLine(document, line, style, column);
  }
}

/** Starts each cell at the same `document.y`, and moves `document.y` below the tallest. */
export function drawRow(
  document: PDFKit.PDFDocument,
  drawCells: (() => void)[],
): void {
  const top = document.y;
  let bottom = top;

  for (const drawCell of drawCells) {
    document.y = top;
    drawCell();
    bottom = Math.max(bottom, document.y);
  }

  document.y = bottom;
}
