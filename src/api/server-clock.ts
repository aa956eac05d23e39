import { create } from "zustand";
import { SECOND_MS } from "../utils/time";

/** A smaller difference is explained by latency and by the Date header's one-second resolution. */
const MIN_OFFSET_CHANGE_MS = 5 * SECOND_MS;

/** `offsetMs` is the server's time less the phone's, so it is positive on a slow phone. */
export const useServerClockStore = create(() => ({ offsetMs: 0 }));

/** Takes the Date header of a response that has just arrived. */
export function recordServerTime(dateHeader: unknown): void {
  const offsetMs = Date.parse(String(dateHeader)) - Date.now();
  const changeMs = offsetMs - useServerClockStore.getState().offsetMs;

  // changeMs is NaN for a response with no Date header.
  if (Math.abs(changeMs) >= MIN_OFFSET_CHANGE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}
