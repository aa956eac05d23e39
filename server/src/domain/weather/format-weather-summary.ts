import {
  CloudQuantity,
  Descriptive,
  DistanceUnit,
  Intensity,
  SpeedUnit,
  ValueIndicator,
  type IMetar,
  type IWeatherCondition,
} from "metar-taf-parser";
import englishLocale from "metar-taf-parser/locale/en.js";

const KNOTS_PER_UNIT: Record<SpeedUnit, number> = {
  [SpeedUnit.Knot]: 1,
  [SpeedUnit.MetersPerSecond]: 3_600 / 1_852,
  [SpeedUnit.KilometersPerHour]: 1_000 / 1_852,
};

/** In descending order of sky cover. */
const CLOUD_LABELS = [
  { quantity: CloudQuantity.OVC, label: "Overcast" },
  { quantity: CloudQuantity.BKN, label: "Broken clouds" },
  { quantity: CloudQuantity.SCT, label: "Scattered clouds" },
  { quantity: CloudQuantity.FEW, label: "Few clouds" },
];

const ADJECTIVES: Partial<Record<Intensity | Descriptive, string>> = {
  [Intensity.LIGHT]: "light",
  [Intensity.HEAVY]: "heavy",
  [Descriptive.SHALLOW]: "shallow",
  [Descriptive.PATCHES]: "patchy",
  [Descriptive.PARTIAL]: "partial",
  [Descriptive.DRIFTING]: "drifting",
  [Descriptive.BLOWING]: "blowing",
  [Descriptive.FREEZING]: "freezing",
};

/** The visibility group 9999 means 10 km or more. */
const MAX_VISIBILITY_METERS = 9_999;

function formatWind({ wind }: IMetar): string | undefined {
  if (!wind) {
    return undefined;
  }
  if (wind.speed === 0) {
    return "Wind calm";
  }

  const convertToKnots = (speed: number): number =>
    Math.round(speed * KNOTS_PER_UNIT[wind.unit]);
  const direction =
    wind.degrees === undefined
      ? "variable"
      : `${String(wind.degrees).padStart(3, "0")}°`;
  const gusts = wind.gust ? `, gusts ${convertToKnots(wind.gust)}` : "";

  return `Wind ${direction} ${convertToKnots(wind.speed)} kt${gusts}`;
}

function formatVisibility({ visibility }: IMetar): string | undefined {
  if (!visibility) {
    return undefined;
  }

  const { value, unit, indicator } = visibility;
  if (unit === DistanceUnit.Meters) {
    return value >= MAX_VISIBILITY_METERS ? "10+ km" : `${value / 1_000} km`;
  }
  if (indicator === ValueIndicator.LessThan) {
    return `Under ${value} mi`;
  }

  return indicator === ValueIndicator.GreaterThan
    ? `${value}+ mi`
    : `${value} mi`;
}

function formatCondition({
  intensity,
  descriptive,
  phenomenons,
}: IWeatherCondition): string {
  const text = [
    descriptive === Descriptive.THUNDERSTORM &&
      (phenomenons.length > 0 ? "thunderstorm with" : "thunderstorm"),
    intensity && ADJECTIVES[intensity],
    descriptive && ADJECTIVES[descriptive],
    phenomenons.map((code) => englishLocale.Phenomenon[code]).join(" and "),
    descriptive === Descriptive.SHOWERS && "showers",
    intensity === Intensity.IN_VICINITY && "nearby",
  ]
    .filter(Boolean)
    .join(" ");

  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatSky({
  clouds,
  verticalVisibility,
  message,
}: IMetar): string | undefined {
  if (verticalVisibility !== undefined) {
    return "Sky obscured";
  }

  const densestCover = CLOUD_LABELS.find(({ quantity }) =>
    clouds.some((cloud) => cloud.quantity === quantity),
  );
  if (densestCover) {
    return densestCover.label;
  }

  // The parser drops CLR and NCD, so its result cannot distinguish a clear sky from a missing sky group.
  if (/ (CLR|SKC)\b/.test(message)) {
    return "Clear";
  }

  return / (NCD|NSC|CAVOK)\b/.test(message) ? "No low clouds" : undefined;
}

function formatTemperature({ temperature }: IMetar): string | undefined {
  return temperature === undefined
    ? undefined
    : `${temperature} °C`.replace("-", "−");
}

/** "Wind 280° 15 kt · 10 mi · Few clouds · −3 °C". Groups that the report lacks are omitted. */
export function formatWeatherSummary(metar: IMetar): string {
  return [
    formatWind(metar),
    formatVisibility(metar),
    ...metar.weatherConditions.map(formatCondition),
    formatSky(metar),
    formatTemperature(metar),
  ]
    .filter(Boolean)
    .join(" · ");
}
