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

const runs = listSupportedCharacters().flatMap((character) => [
  ...splitRuns(character, "regular"),
  ...splitRuns(character, "bold"),
]);

function renderText(text, font) {
  const document = new PDFDocument();
  document.font(font).text(text).end();
  return buffer(document);
}

it.each(Object.keys(FONTS))(
  "has a glyph in the %s font for every supported character that is drawn in it",
  async (fontName) => {
    const texts = new Set(
      runs.filter((run) => run.font === fontName).map((run) => run.text),
    );

    const pageTexts = extractPageTexts(
      await renderText([...texts].join(" "), FONTS[fontName]),
    );

    expect(pageTexts.join("")).not.toBe("");
    expect(pageTexts.join("")).not.toContain(MISSING_GLYPH_TEXT);
  },
);
