/** Reads the PDFs that PDFKit writes with embedded fonts. It is not a general PDF parser. */
import { inflateSync } from "node:zlib";

function readObject(source, objectId) {
  const start = source.indexOf(`\n${objectId} 0 obj\n`);
  return source.slice(start, source.indexOf("\nendobj", start));
}

function readStream(source, objectId) {
  const [, data] = readObject(source, objectId).match(
    /\nstream\n(.*)\nendstream/s,
  );
  return inflateSync(Buffer.from(data, "latin1")).toString("latin1");
}

function listHexStrings(text) {
  return [...text.matchAll(/<([\da-f ]*)>/g)].map(([, hex]) =>
    hex.replaceAll(" ", ""),
  );
}

/** The text of each glyph, by glyph id. A character that the font lacks reads as NUL. */
function readGlyphTexts(source, fontName) {
  const [, fontId] = source.match(new RegExp(`/${fontName} (\\d+) 0 R`));
  const [, mapId] = readObject(source, fontId).match(/\/ToUnicode (\d+)/);
  const ranges = readStream(source, mapId)
    .match(/\[.*\]/g)
    .join("");

  return listHexStrings(ranges).map((hex) =>
    Buffer.from(hex, "hex").swap16().toString("utf16le"),
  );
}

function readGlyphTextsByFont(source) {
  const fontNames = new Set(source.match(/(?<=\/)F\d+(?= \d+ 0 R)/g));
  return new Map(
    [...fontNames].map((fontName) => [
      fontName,
      readGlyphTexts(source, fontName),
    ]),
  );
}

function readPageText(source, contentId, glyphTextsByFont) {
  const runs = readStream(source, contentId).matchAll(
    /\/(F\d+) [\d.]+ Tf(.*?)ET/gs,
  );

  return [...runs]
    .flatMap(([, fontName, operators]) => {
      const glyphTexts = glyphTextsByFont.get(fontName);
      const glyphIds = listHexStrings(operators).join("").match(/.{4}/g);
      return glyphIds.map((glyphId) => glyphTexts[parseInt(glyphId, 16)]);
    })
    .join("");
}

/** The text drawn on each page, in drawing order and without line breaks. */
export function extractPageTexts(pdf) {
  const source = pdf.toString("latin1");
  const glyphTextsByFont = readGlyphTextsByFont(source);

  return [...source.matchAll(/\/Contents (\d+) 0 R/g)].map(([, contentId]) =>
    readPageText(source, contentId, glyphTextsByFont),
  );
}
