import { DateTime } from "luxon";

const LUXON_FORMATS = {
  isoDate: "yyyy-MM-dd",
  date: "MMM d, yyyy",
  dayTime: "MMM d, h:mm a ZZZZ",
  dateTime: "MMM d, yyyy, h:mm a ZZZZ",
};

/** "2027-01-15", "Jan 15, 2027", "Jan 15, 2:05 PM MST" or "Jan 15, 2027, 2:05 PM MST" */
export function formatAirportTime(
  time: Date,
  airport: { timeZone: string },
  formatName: keyof typeof LUXON_FORMATS,
): string {
  return DateTime.fromJSDate(time, { zone: airport.timeZone }).toFormat(
    LUXON_FORMATS[formatName],
    { locale: "en-US" },
  );
}
