import type { PriceRow } from "../../../domain/pricing/price-rows.ts";
import { formatCents } from "../../../utils/format.ts";
import type { JobSummary } from "../../../views/job-summaries/schemas.ts";
import {
  listDetailRows,
  listPaymentNotes,
  type LabelledValue,
} from "./content.ts";
import { listCardRows } from "./draw-parts-list.ts";
import { drawRow, drawText, getColumn, type Column } from "./draw-text.ts";
import {
  COLORS,
  CORNER_RADIUS,
  SECTION_GAP,
  TEXT_STYLES,
  type TextStyle,
} from "./theme.ts";

const LABEL_WIDTH = 62;
const AMOUNT_WIDTH = 64;
const ROW_GAP = 4;
const CARD_PADDING = 10;

function drawDetails(
  document: PDFKit.PDFDocument,
  summary: JobSummary,
  column: Column,
): void {
  const valueColumn = {
    x: column.x + LABEL_WIDTH,
    width: column.width - LABEL_WIDTH,
  };

  for (const { label, value } of listDetailRows(summary)) {
    drawRow(document, [
      () => drawText(document, label, TEXT_STYLES.label, column),
      () => drawText(document, value, TEXT_STYLES.body, valueColumn),
    ]);
    document.y += ROW_GAP;
  }
}

function drawAmount(
  document: PDFKit.PDFDocument,
  { label, value }: LabelledValue,
  style: TextStyle,
  column: Column,
): void {
  const labelColumn = { ...column, width: column.width - AMOUNT_WIDTH };

  drawRow(document, [
    () => drawText(document, label, style, labelColumn),
    () => drawText(document, value, style, { ...column, align: "right" }),
  ]);
}

function drawPriceRow(
  document: PDFKit.PDFDocument,
  { label, detail, percent, amountCents }: PriceRow,
  column: Column,
): void {
  const amount = {
    label: percent === null ? label : `${label} · ${percent}%`,
    value: formatCents(amountCents),
  };

  drawAmount(document, amount, TEXT_STYLES.body, column);
  if (detail !== null) {
    drawText(document, detail, TEXT_STYLES.caption, column);
  }
  document.y += ROW_GAP;
}

/** Never draws the fee or the net, since a mechanic can share the PDF with the operator. */
function drawPriceCard(
  document: PDFKit.PDFDocument,
  summary: JobSummary,
  card: Column,
): void {
  const top = document.y;
  const column = {
    x: card.x + CARD_PADDING,
    width: card.width - 2 * CARD_PADDING,
  };

  document.y += CARD_PADDING;
  for (const row of listCardRows(summary.price.rows)) {
    drawPriceRow(document, row, column);
  }

  document
    .moveTo(column.x, document.y)
    .lineTo(column.x + column.width, document.y)
    .stroke(COLORS.hairline);
  document.y += ROW_GAP;

  const total = {
    label: "Total",
    value: formatCents(summary.price.totalCents),
  };
  drawAmount(document, total, TEXT_STYLES.total, column);
  document.y += ROW_GAP;
  for (const note of listPaymentNotes(summary)) {
    drawText(document, note, TEXT_STYLES.caption, column);
  }

  document.y += CARD_PADDING;
  document
    .roundedRect(card.x, top, card.width, document.y - top, CORNER_RADIUS)
    .stroke(COLORS.hairline);
}

export function drawOverview(
  document: PDFKit.PDFDocument,
  summary: JobSummary,
): void {
  document.y += SECTION_GAP;
  drawRow(document, [
    () => drawDetails(document, summary, getColumn(0, 2)),
    () => drawPriceCard(document, summary, getColumn(1, 2)),
  ]);
}
