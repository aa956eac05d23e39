import type { Clock } from "../src/clock.ts";

/** A clock that runs at normal speed from an adjustable offset. */
export interface AdjustableClock extends Clock {
  setTime(time: Date): void;
  advanceTime(durationMs: number): void;
  resetTime(): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
