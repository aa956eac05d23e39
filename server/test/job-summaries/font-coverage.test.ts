import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { expect, it } from "vitest";
import {
  hasUnsupportedCharacters,
  splitRuns,
} from "../../src/modules/job-summaries/pdf/text-runs.ts";
import { FONTS } from "../../src/modules/job-summaries/pdf/theme.ts";
import { extractPageTexts } from "../support/pdf.ts";

const MISSING_GLYPH_TEXT = "\0";

function listSupportedCharacters() {
  return Array.from({ length: 0x10000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter((character) => !hasUnsupportedCharacters(character));
}

function renderRuns(runs) {
  const document = new PDFDocument();
  for (const [fontName, font] of Object.entries(FONTS)) {
    const fontRuns = runs.filter((run) => run.font === fontName);
    document.font(font).text(fontRuns.map((run) => run.text).join(" "));
  }

  document.end();
  return buffer(document);
}

it.each(["regular", "bold"])(
  "has a glyph for every supported character in %s text",
  async (brandFont) => {
    const runs = listSupportedCharacters().flatMap((character) =>
      splitRuns(character, brandFont),
    );

    const pageTexts = extractPageTexts(await renderRuns(runs));

    expect(pageTexts.join("")).not.toContain(MISSING_GLYPH_TEXT);
  },
);
