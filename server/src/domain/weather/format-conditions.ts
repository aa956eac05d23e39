import {
  Descriptive,
  Intensity,
  parseMetar,
  type IWeatherCondition,
} from "metar-taf-parser";
import englishLocale from "metar-taf-parser/locale/en.js";

/** The parser also reads parts of other groups as weather, so it receives only these. */
const CONDITION_PATTERN =
  /^([+-]|VC)?(MI|BC|PR|DR|BL|SH|TS|FZ)?(DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS)*$/;

/** The parser reads only whole reports. */
const PLACEHOLDER_HEADER = "ZZZZ 010000Z";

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

function formatCondition({
  intensity,
  descriptive,
  phenomenons,
}: IWeatherCondition): string {
  if (descriptive === Descriptive.THUNDERSTORM && phenomenons.length === 0) {
    return intensity === Intensity.IN_VICINITY
      ? "Thunderstorm nearby"
      : "Thunderstorm";
  }

  const text = [
    descriptive === Descriptive.THUNDERSTORM && "thunderstorm with",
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

/** ["-RA", "BR"] → ["Light rain", "Mist"] */
export function formatConditions(groups: string[]): string[] {
  const conditionGroups = groups.filter((group) =>
    CONDITION_PATTERN.test(group),
  );
  const report = [PLACEHOLDER_HEADER, ...conditionGroups].join(" ");

  return parseMetar(report).weatherConditions.map(formatCondition);
}
