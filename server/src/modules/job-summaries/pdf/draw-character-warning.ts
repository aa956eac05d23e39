import type { JobSummary } from "../../../views/job-summaries/schemas.ts";
import { listDetailRows } from "./content.ts";
import { drawText } from "./draw-text.ts";
import {
  hasUnsupportedCharacters,
  REPLACEMENT_CHARACTER,
} from "./text-runs.ts";
import { SECTION_GAP, TEXT_STYLES } from "./theme.ts";

const WARNING_TEXT = `Some characters cannot be printed here and appear as ${REPLACEMENT_CHARACTER}. Open this Job Summary in the Rampside app to read the full text.`;

/** Draws nothing if the embedded fonts have every character of the users' text. */
export function drawCharacterWarning(
  document: PDFKit.PDFDocument,
  summary: JobSummary,
): void {
  const userText = [
    ...listDetailRows(summary).map((row) => row.value),
    ...summary.price.rows.flatMap((row) => [row.label, row.detail]),
    summary.problem,
    summary.workSummary,
    summary.review?.text,
  ].join(" ");

  if (hasUnsupportedCharacters(userText)) {
    document.y += SECTION_GAP;
    drawText(document, WARNING_TEXT, TEXT_STYLES.warning);
  }
}
