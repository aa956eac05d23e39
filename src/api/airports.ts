import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { MINUTE_MS } from "../utils/time";
import { api, getBody } from "./client";
import type {
  AirportWeather,
  Coverage,
  Qualification,
  RecentAirports,
} from "./generated";
import { queryKeys } from "./query-keys";

/** For a value that misleads once it is old: it is polled while shown, and dropped afterwards. */
const LIVE_QUERY_OPTIONS = { refetchInterval: MINUTE_MS, gcTime: 0 };

export function useRecentAirports(): UseQueryResult<RecentAirports> {
  return useQuery({
    queryKey: [...queryKeys.airports, "recent"],
    queryFn: () => api.listRecentAirports().then(getBody),
    staleTime: 0,
  });
}

export function useAirportWeather(
  icao: string,
): UseQueryResult<AirportWeather> {
  return useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: [...queryKeys.airports, icao, "weather"],
    queryFn: () => api.getAirportWeather({ path: { icao } }).then(getBody),
  });
}

export function useAirportCoverage(
  icao: string | undefined,
  requiredQualifications: Qualification[],
): UseQueryResult<Coverage> {
  return useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: [...queryKeys.airports, icao, "coverage", requiredQualifications],
    // The count stays on screen while the qualifications change, but not when the airport does.
    placeholderData: (coverage, previousQuery) =>
      previousQuery?.queryKey.includes(icao) ? coverage : undefined,
    queryFn:
      icao === undefined
        ? skipToken
        : () =>
            api
              .getAirportCoverage({
                path: { icao },
                query: { requiredQualifications },
              })
              .then(getBody),
  });
}
