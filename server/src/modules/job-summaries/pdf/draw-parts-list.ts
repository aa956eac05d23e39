import {
  createPriceRow,
  sumAmountCents,
  type PriceRow,
} from "../../../domain/pricing/price-rows.ts";
import { formatCents } from "../../../utils/format.ts";
import { drawRow, drawText, FULL_WIDTH } from "./draw-text.ts";
import { SECTION_GAP, TEXT_STYLES } from "./theme.ts";

/** The price card cannot continue on a second page, so more lines than this get their own section. */
const MAX_CARD_LINE_COUNT = 6;
const AMOUNT_WIDTH = 80;
/** Four lines of text, which hold the longest description and part number. */
const MAX_ROW_HEIGHT = 60;
const ROW_GAP = 2;

function listOverflowingRows(rows: PriceRow[]): PriceRow[] {
  const lineRows = rows.filter((row) => row.type === "parts_line");
  return lineRows.length > MAX_CARD_LINE_COUNT ? lineRows : [];
}

/** `rows`, with the lines that `drawPartsList` draws replaced by their sum. */
export function listCardRows(rows: PriceRow[]): PriceRow[] {
  const lineRows = listOverflowingRows(rows);
  const sumRow = createPriceRow({
    type: "parts",
    label: "Parts and freight",
    detail: `${lineRows.length} lines, listed below`,
    amountCents: sumAmountCents(lineRows),
  });

  return rows
    .map((row) => (row === lineRows[0] ? sumRow : row))
    .filter((row) => !lineRows.includes(row));
}

export function drawPartsList(
  document: PDFKit.PDFDocument,
  rows: PriceRow[],
): void {
  const lineRows = listOverflowingRows(rows);
  if (lineRows.length === 0) {
    return;
  }

  document.y += SECTION_GAP;
  drawText(document, "PARTS AND FREIGHT", TEXT_STYLES.heading);

  const labelColumn = { ...FULL_WIDTH, width: FULL_WIDTH.width - AMOUNT_WIDTH };
  for (const { label, detail, amountCents } of lineRows) {
    if (document.y + MAX_ROW_HEIGHT > document.page.maxY()) {
      document.addPage();
    }

    const description = detail === null ? label : `${label} · ${detail}`;
    document.y += ROW_GAP;
    drawRow(document, [
      () => drawText(document, description, TEXT_STYLES.body, labelColumn),
      () =>
        drawText(document, formatCents(amountCents), TEXT_STYLES.body, {
          ...FULL_WIDTH,
          align: "right",
        }),
    ]);
  }
}
