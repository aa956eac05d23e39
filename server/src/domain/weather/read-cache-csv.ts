import { parse } from "csv-parse/sync";
import { z } from "zod";
import { normalizeReportText, type ReportText } from "./report-text.ts";

const rowsSchema = z.array(z.array(z.string()));

/** One line at a time, so that an unclosed quote spoils only its own row. */
function parseCells(line: string, delimiter: string): string[] {
  const [cells = []] = rowsSchema.parse(
    parse(line, {
      delimiter,
      trim: true,
      relax_quotes: true,
      skip_records_with_error: true,
    }),
  );

  return cells;
}

/**
 * Reads aviationweather.gov's cache format, whose older form has status lines above the header.
 * Returns undefined if `lines` has no such header.
 */
export function readCacheCsv(lines: string[]): ReportText[] | undefined {
  const headerIndex = lines.findIndex((line) => /raw.text/i.test(line));
  const header = lines[headerIndex];
  if (header === undefined) {
    return undefined;
  }

  const [delimiter = ","] = /[,;\t|]/.exec(header) ?? [];
  const columnNames = parseCells(header.toLowerCase(), delimiter);
  const textIndex = columnNames.findIndex((name) => /raw.text/.test(name));
  const timeIndex = columnNames.findIndex((name) =>
    /observation.time/.test(name),
  );

  return lines.flatMap((line, lineIndex) => {
    if (lineIndex <= headerIndex || line === header || !/\w/.test(line)) {
      return [];
    }

    const cells = parseCells(line, delimiter);
    return {
      lineNumber: lineIndex + 1,
      text: normalizeReportText((cells[textIndex] ?? line).replace(/=$/, "")),
      statedTime: timeIndex === -1 ? undefined : (cells[timeIndex] ?? ""),
    };
  });
}
