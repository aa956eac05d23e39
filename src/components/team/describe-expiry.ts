import { formatCount } from "../../utils/text";
import { DAY_MS } from "../../utils/time";

/** "expires in 6 days" */
export function describeExpiry(expiresAt: string, nowMs: number): string {
  const remainingMs = Date.parse(expiresAt) - nowMs;
  if (remainingMs <= 0) {
    return "expired";
  }

  return remainingMs < DAY_MS
    ? "expires within a day"
    : `expires in ${formatCount(Math.round(remainingMs / DAY_MS), "day")}`;
}
