import { vi } from "vitest";

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 30_000, interval: 10 });
}
