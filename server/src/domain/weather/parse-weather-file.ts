import { createExcerpt } from "../../utils/format.ts";
import { InvalidReportError } from "./invalid-report-error.ts";
import { parseReport, type StationObservation } from "./parse-report.ts";
import { readCacheCsv } from "./read-cache-csv.ts";
import { readReportLines } from "./read-report-lines.ts";

const QUOTED_TEXT_LENGTH = 40;

export interface NumberedObservation extends StationObservation {
  lineNumber: number;
}

export interface SkippedLine {
  lineNumber: number;
  reason: string;
  isInBulletin?: boolean;
}

export interface WeatherFile {
  observations: NumberedObservation[];
  invalidLines: SkippedLine[];
}

/** An invalid report does not affect the others. */
export function parseWeatherFile(fileText: string, now: Date): WeatherFile {
  const lines = fileText.split(/\r*\n|\r/);
  const reports = readCacheCsv(lines) ?? readReportLines(lines);
  const file: WeatherFile = { observations: [], invalidLines: [] };

  for (const { lineNumber, text, statedTime, isInBulletin } of reports) {
    try {
      const observation = parseReport(text, now, statedTime);
      if (observation) {
        file.observations.push({ ...observation, lineNumber });
      }
    } catch (error) {
      if (!(error instanceof InvalidReportError)) {
        throw error;
      }

      const excerpt = JSON.stringify(createExcerpt(text, QUOTED_TEXT_LENGTH));
      file.invalidLines.push({
        lineNumber,
        reason: `${error.message}: ${excerpt}`,
        isInBulletin,
      });
    }
  }

  return file;
}
