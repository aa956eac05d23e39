import type { Airport } from "../../api/generated";
import { joinDetails } from "../../utils/text";

const KIND_LABELS = {
  airport: undefined,
  heliport: "Heliport",
  seaplane_base: "Seaplane base",
};

/** "Denver, Colorado" or "Heliport · New York". Undefined for an airport that has neither a city nor a region. */
export function formatAirportLocation({
  kind,
  city,
  region,
}: Airport): string | undefined {
  const location = [...new Set([city, region])].filter(Boolean).join(", ");

  return joinDetails(KIND_LABELS[kind], location) || undefined;
}
