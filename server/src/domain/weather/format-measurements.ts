/**
 * metar-taf-parser matches only the start of these groups, so it reads 270105G130KT as 10 kt. Each
 * pattern here matches a whole group, and a group that matches none is omitted.
 */

const WIND_PATTERN =
  /^(?<direction>[0-2]\d\d|3[0-5]\d|360|VRB|\/\/\/)(?<speed>P?[12]?\d\d)(G(?<gust>P?[12]?\d\d))?(?<unit>KT|MPS|KMH)(\(E\))?$/;
const METERS_PATTERN = /^(?<meters>\d{4})(NDV|[NS]?[EW]?)$/;
const KILOMETERS_PATTERN = /^(?<kilometers>\d{1,2})KM$/;
const MILES_PATTERN =
  /^(?<bound>[MP])?(?<miles>\d{1,3}|([1-4] )?(1\/2|[13]\/4|[1357]\/8|[135]\/16))SM$/;
const TEMPERATURE_PATTERN =
  /^(?<celsius>[0-5]\d|M[0-8]\d)\/(M?\d\d|\/\/|XX|MM?)?$/;

const KNOTS_PER_METER_PER_SECOND = 3_600 / 1_852;
const KNOTS_PER_KILOMETER_PER_HOUR = 1_000 / 1_852;

const DECIMAL_FRACTIONS = { "1/4": ".25", "1/2": ".5", "3/4": ".75" };

/** The named captures of the first of `groups` that matches `pattern`. */
function findCaptures(
  groups: string[],
  pattern: RegExp,
): Partial<Record<string, string>> {
  return (
    groups.find((group) => pattern.test(group))?.match(pattern)?.groups ?? {}
  );
}

/** A P prefix means "more than". */
function formatKnots(speed: string, unit: string): string {
  const metricFactor =
    unit === "MPS" ? KNOTS_PER_METER_PER_SECOND : KNOTS_PER_KILOMETER_PER_HOUR;
  const knots =
    Number(speed.replace("P", "")) * (unit === "KT" ? 1 : metricFactor);

  return `${Math.round(knots)}${speed.startsWith("P") ? "+" : ""}`;
}

export function formatWind(groups: string[]): string | undefined {
  const { direction, speed, gust, unit } = findCaptures(groups, WIND_PATTERN);
  if (speed === undefined || unit === undefined) {
    return undefined;
  }
  if (speed === "00" && gust === undefined) {
    return "Wind calm";
  }

  const directionLabel = direction === "VRB" ? "variable" : `${direction}°`;
  const heading = direction === "///" ? "Wind" : `Wind ${directionLabel}`;
  const gusts = gust === undefined ? "" : `, gusts ${formatKnots(gust, unit)}`;

  return `${heading} ${formatKnots(speed, unit)} kt${gusts}`;
}

/** "1 1/2" → "1.5". Eighths and sixteenths stay fractions. */
function formatMileCount(miles: string): string {
  const decimalMiles = Object.entries(DECIMAL_FRACTIONS).reduce(
    (text, [fraction, decimals]) => text.replace(fraction, decimals),
    miles,
  );

  return decimalMiles.includes("/")
    ? miles
    : String(Number(decimalMiles.replace(" ", "")));
}

function formatMiles(groups: string[]): string | undefined {
  const { bound, miles } = findCaptures(groups, MILES_PATTERN);
  if (miles === undefined) {
    return undefined;
  }

  return `${bound === "M" ? "Under " : ""}${formatMileCount(miles)}${bound === "P" ? "+" : ""} mi`;
}

function formatKilometers(groups: string[]): string | undefined {
  const { meters } = findCaptures(groups, METERS_PATTERN);
  const { kilometers } = findCaptures(groups, KILOMETERS_PATTERN);

  if (kilometers !== undefined) {
    return `${Number(kilometers)} km`;
  }
  if (meters === "9999" || groups.includes("CAVOK")) {
    return "10+ km";
  }
  if (meters === "0000") {
    return "Under 0.05 km";
  }

  return meters && `${Number(meters) / 1_000} km`;
}

export function formatVisibility(groups: string[]): string | undefined {
  return formatMiles(groups) ?? formatKilometers(groups);
}

export function formatTemperature(groups: string[]): string | undefined {
  const { celsius } = findCaptures(groups, TEMPERATURE_PATTERN);

  return celsius && `${Number(celsius.replace("M", "-"))} °C`.replace("-", "−");
}
