import { Settings } from "luxon";
import { loadAirportTable } from "../airports/airport-table";
import { formatAirportDateTime, parseTimestamp } from "./time";

const WINTER_TIMESTAMP = "2027-01-09T17:26:00Z";
const SUMMER_TIMESTAMP = "2027-07-09T17:26:00Z";

const { DateTimeFormat } = Intl;

/** Makes `Intl` reject each zone that fails `isKnown`, with the error that Hermes throws on iOS. */
function limitTimeZones(isKnown) {
  Settings.resetCaches();
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options?.timeZone && !isKnown(options.timeZone)) {
      throw new RangeError("Incorrect timeZone information provided");
    }
    return new DateTimeFormat(locale, options);
  });
}

function listAirportOffsets() {
  const timeZones = new Set(
    loadAirportTable().groups.map(([, timeZone]) => timeZone),
  );

  return [...timeZones].map((timeZone) => [
    timeZone,
    parseTimestamp(WINTER_TIMESTAMP, timeZone).offset,
    parseTimestamp(SUMMER_TIMESTAMP, timeZone).offset,
  ]);
}

afterEach(() => {
  jest.restoreAllMocks();
  Settings.resetCaches();
});

it("formats a time in Asia/Kolkata on a phone that rejects that name", () => {
  limitTimeZones((timeZone) => timeZone !== "Asia/Kolkata");

  expect(formatAirportDateTime(WINTER_TIMESTAMP, "Asia/Kolkata")).toContain(
    "10:56 PM GMT+5:30",
  );
});

it("keeps every airport's offsets on a phone that rejects the renamed and the newest zones", () => {
  const expectedOffsets = listAirportOffsets();
  const newestZones = [
    "America/Ciudad_Juarez",
    "America/Coyhaique",
    "Asia/Qostanay",
  ];
  // ICU lists each zone under its original name.
  const originalNames = Intl.supportedValuesOf("timeZone");

  limitTimeZones(
    (timeZone) =>
      originalNames.includes(timeZone) && !newestZones.includes(timeZone),
  );

  expect(listAirportOffsets()).toEqual(expectedOffsets);
});

it("names UTC for a zone that the phone knows by no name", () => {
  expect(formatAirportDateTime(WINTER_TIMESTAMP, "America/Unknown")).toContain(
    "5:26 PM UTC",
  );
});
