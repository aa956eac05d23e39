import { DateTime } from "luxon";
import { REPORT_HEADER_PATTERN } from "./parse-report.ts";

export interface ReportText {
  /** The line on which the report starts, from 1. */
  lineNumber: number;
  /** Upper case, with single spaces. */
  text: string;
  /** From the date line that precedes each report in NOAA's files. */
  issuedAt?: Date;
}

/** An indented line that starts no report continues the previous one, unless "=" has terminated it. */
function joinWrappedLines(fileText: string): ReportText[] {
  const reports: ReportText[] = [];
  let issuedAt: Date | undefined;

  for (const [lineIndex, line] of fileText.split(/\r*\n|\r/).entries()) {
    const text = line.trim().replace(/\s+/g, " ").toUpperCase();
    if (text === "") {
      continue;
    }

    const date = DateTime.fromFormat(text, "yyyy/MM/dd HH:mm", { zone: "utc" });
    const previousReport = reports.at(-1);
    const isContinuation =
      /^\s/.test(line) && !REPORT_HEADER_PATTERN.test(text);

    if (date.isValid) {
      issuedAt = date.toJSDate();
    } else if (
      isContinuation &&
      previousReport &&
      !previousReport.text.endsWith("=")
    ) {
      previousReport.text += ` ${text}`;
    } else {
      reports.push({ lineNumber: lineIndex + 1, text, issuedAt });
      issuedAt = undefined;
    }
  }

  return reports;
}

/** A report ends at the end of its last line, or at the "=" terminator of a WMO bulletin. */
export function splitReports(fileText: string): ReportText[] {
  return joinWrappedLines(fileText)
    .flatMap((report) =>
      report.text.split("=").map((text) => ({ ...report, text: text.trim() })),
    )
    .filter((report) => report.text !== "");
}
