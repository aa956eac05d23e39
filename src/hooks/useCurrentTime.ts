import { useEffect, useState } from "react";
import { SECOND_MS } from "../utils/time";
import { useForegroundEffect } from "./useForegroundEffect";

/** Epoch milliseconds, updated every `intervalMs`. For relative times and countdowns. */
export function useCurrentTime(intervalMs = 20 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useForegroundEffect(() => setNowMs(Date.now()));

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return nowMs;
}
