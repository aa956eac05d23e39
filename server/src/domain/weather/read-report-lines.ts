import { REPORT_HEADER_PATTERN } from "./parse-report.ts";
import { normalizeReportText, type ReportText } from "./report-text.ts";

/** The quotes and empty cells that a spreadsheet saves around a line. */
const CELL_PADDING_PATTERN = /^[,;]*"?|"?[,;\s]*$/g;

/** WMO bulletins start with SOH and end with ETX, and some feeds put RS between their reports. */
const FRAME_CHARACTERS = ["\x01", "\x03", "\x1e"];

/** "SAUS70 KWBC 011200 RRA" */
const BULLETIN_HEADING_PATTERN =
  /^S[AP][A-Z]{2}\d{0,2} [A-Z]{4} \d{6}( [A-Z]{3})?$/;

/** A bulletin's sequence number, report type or end marker. */
const BULLETIN_FRAME_PATTERN =
  /^(\d{3}|ZCZC.*|NNNN|(METAR|SPECI)( \d{4,6}Z?)?)$/;

/** Also matches a NIL report, and a report whose time is garbled. */
const REPORT_START_PATTERN =
  /^(METAR |SPECI |[A-Z][A-Z0-9]{3} (NIL|\d{6}\b|\d+Z))/;

/** NOAA's files put one before each report: "2026/03/20 14:53" */
const DATE_LINE_PATTERN = /^\d{1,4}[/.-]\d\d?[/.-]\d{1,4} \d\d?:\d\d/;

/** The time in a row that was copied from the cache file without its header. */
const CACHE_ROW_TIME_PATTERN =
  /"?[,;] ?\w{4}[,;] ?(?<time>\d{4}-\d\d-\d\dT[\d:.]+Z).*/;

interface Line {
  lineNumber: number;
  text: string;
  indentation: number;
}

function listNonBlankLines(lines: string[]): Line[] {
  return lines
    .map((line, lineIndex) => {
      const content = FRAME_CHARACTERS.reduce(
        (text, character) => text.replaceAll(character, ""),
        line,
      ).replace(CELL_PADDING_PATTERN, "");

      return {
        lineNumber: lineIndex + 1,
        text: normalizeReportText(content),
        indentation: content.search(/\S/),
      };
    })
    .filter(({ text }) => text !== "");
}

/** A wrapped line is indented, unless a bulletin or its own "=" shows where the report ends. */
function isContinuation(line: Line, report: Line & ReportText): boolean {
  const startsReport =
    REPORT_HEADER_PATTERN.test(line.text) ||
    REPORT_START_PATTERN.test(line.text);

  return (
    !startsReport &&
    !report.text.endsWith("=") &&
    (line.indentation > report.indentation ||
      report.isInBulletin === true ||
      line.text.endsWith("="))
  );
}

function joinWrappedLines(lines: Line[]): ReportText[] {
  const reports: ReportText[] = [];
  let currentReport: (Line & ReportText) | undefined;
  let statedTime: string | undefined;
  let isInBulletin: true | undefined;

  for (const line of lines) {
    if (BULLETIN_HEADING_PATTERN.test(line.text)) {
      isInBulletin = true;
      currentReport = undefined;
    } else if (BULLETIN_FRAME_PATTERN.test(line.text)) {
      currentReport = undefined;
    } else if (DATE_LINE_PATTERN.test(line.text)) {
      statedTime = line.text;
      currentReport = undefined;
    } else if (currentReport && isContinuation(line, currentReport)) {
      currentReport.text += ` ${line.text}`;
    } else {
      currentReport = { ...line, statedTime, isInBulletin };
      reports.push(currentReport);
      statedTime = undefined;
    }
  }

  return reports;
}

function extractCacheRowTime(report: ReportText): ReportText {
  return {
    ...report,
    text: report.text.replace(CACHE_ROW_TIME_PATTERN, ""),
    statedTime:
      CACHE_ROW_TIME_PATTERN.exec(report.text)?.groups?.time ??
      report.statedTime,
  };
}

/** Bulletins also carry routing marks and comments. */
function isBulletinComment({ text, isInBulletin }: ReportText): boolean {
  return isInBulletin === true && !REPORT_HEADER_PATTERN.test(text);
}

/** Reads a list of reports or a series of WMO bulletins. A report ends with its last line or at "=". */
export function readReportLines(lines: string[]): ReportText[] {
  return joinWrappedLines(listNonBlankLines(lines))
    .map(extractCacheRowTime)
    .flatMap((report) =>
      report.text.split("=").map((text) => ({ ...report, text: text.trim() })),
    )
    .filter((report) => report.text !== "" && !isBulletinComment(report));
}
