import { formatConditions } from "./format-conditions.ts";
import {
  formatTemperature,
  formatVisibility,
  formatWind,
} from "./format-measurements.ts";

/** In descending order of sky cover. */
const SKY_LABELS = [
  { pattern: /^VV(\d{3}|\/{3})$/, label: "Sky obscured" },
  { pattern: /^OVC(\d{3}|\/{3})/, label: "Overcast" },
  { pattern: /^BKN(\d{3}|\/{3})/, label: "Broken clouds" },
  { pattern: /^SCT(\d{3}|\/{3})/, label: "Scattered clouds" },
  { pattern: /^FEW(\d{3}|\/{3})/, label: "Few clouds" },
  { pattern: /^(CLR|SKC)$/, label: "Clear" },
  { pattern: /^(NCD|NSC|CAVOK)$/, label: "No low clouds" },
];

function formatSky(groups: string[]): string | undefined {
  return SKY_LABELS.find(({ pattern }) =>
    groups.some((group) => pattern.test(group)),
  )?.label;
}

/** "Wind 280° 15 kt · 10 mi · Few clouds · −3 °C". A missing or unreadable group is omitted. */
export function formatWeatherSummary(observedGroups: string[]): string {
  return [
    formatWind(observedGroups),
    formatVisibility(observedGroups),
    ...formatConditions(observedGroups),
    formatSky(observedGroups),
    formatTemperature(observedGroups),
  ]
    .filter(Boolean)
    .join(" · ");
}
