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

/** A line that is indented further than a report's first line, and has no header, continues that report. */
function joinWrappedLines(fileText: string): ReportText[] {
  const reports: ReportText[] = [];
  let issuedAt: Date | undefined;
  let reportIndentation = 0;

  for (const [lineIndex, line] of fileText.split(/\r*\n|\r/).entries()) {
    const text = line.trim().replace(/\s+/g, " ").toUpperCase();
    if (text === "") {
      continue;
    }

    const date = DateTime.fromFormat(text, "yyyy/MM/dd HH:mm", { zone: "utc" });
    const previousReport = reports.at(-1);
    const indentation = line.search(/\S/);
    const isContinuation =
      indentation > reportIndentation && !REPORT_HEADER_PATTERN.test(text);

    if (date.isValid) {
      issuedAt = date.toJSDate();
    } else if (isContinuation && previousReport) {
      previousReport.text += ` ${text}`;
    } else {
      reports.push({ lineNumber: lineIndex + 1, text, issuedAt });
      issuedAt = undefined;
      reportIndentation = indentation;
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
