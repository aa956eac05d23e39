import { useSyncExternalStore } from "react";
import type { JobLocation } from "../api/generated";
import { SECOND_MS } from "../utils/time";
import { isLocationStale } from "./location-age";

function subscribeToSeconds(onSecond: () => void): () => void {
  const timer = setInterval(onSecond, SECOND_MS);
  return () => clearInterval(timer);
}

/** Checks every second, and re-renders its caller only when the result changes. */
export function useIsLocationStale(location: JobLocation): boolean {
  return useSyncExternalStore(subscribeToSeconds, () =>
    isLocationStale(location, Date.now()),
  );
}
