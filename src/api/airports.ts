import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { MINUTE_MS } from "../utils/time";
import { sendRequest } from "./client";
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
    queryFn: () => sendRequest<RecentAirports>("get", "/airports/recent"),
    staleTime: 0,
  });
}

export function useAirportWeather(
  icao: string,
): UseQueryResult<AirportWeather> {
  return useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: [...queryKeys.airports, icao, "weather"],
    queryFn: () =>
      sendRequest<AirportWeather>("get", `/airports/${icao}/weather`),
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
            sendRequest<Coverage>("get", `/airports/${icao}/coverage`, {
              params: { requiredQualifications },
            }),
  });
}
