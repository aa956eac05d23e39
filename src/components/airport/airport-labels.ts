import type { Airport } from "../../api/generated";

/** "Denver, Colorado". Undefined for an airport that has neither a city nor a region. */
export function formatAirportLocation({
  city,
  region,
}: Airport): string | undefined {
  return [...new Set([city, region])].filter(Boolean).join(", ") || undefined;
}
