/** A report as a file holds it. */
export interface ReportText {
  /** The line on which the report starts, from 1. */
  lineNumber: number;
  /** As `normalizeReportText` returns it. */
  text: string;
  /** The date and time that the file gives for the report, as written. */
  statedTime?: string;
  isInBulletin?: boolean;
}

/** Upper case, with single spaces. */
export function normalizeReportText(text: string): string {
  return text.trim().replace(/\s+/g, " ").toUpperCase();
}
