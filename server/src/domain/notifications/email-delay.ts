import { MINUTE_MS } from "../../utils/time.ts";

/** The time that a reader has to see a notification in the app before it is emailed. */
export const EMAIL_DELAY_MS = MINUTE_MS;
const MAX_BURST_DURATION_MS = 5 * MINUTE_MS;

/**
 * Each message replaces its chat's pending email, so a burst is emailed once it pauses for
 * `EMAIL_DELAY_MS`. A burst that has lasted `MAX_BURST_DURATION_MS` is emailed at once.
 * `messages` are those that await an email, oldest first.
 */
export function getChatEmailDelayMs(messages: { sentAt: Date }[]): number {
  const times = messages.map(({ sentAt }) => sentAt.getTime());
  const burstStartTime = times.findLast((time, index) => {
    const previousTime = times[index - 1];
    return previousTime === undefined || time - previousTime > EMAIL_DELAY_MS;
  });
  const isOverdue =
    burstStartTime !== undefined &&
    times.some((time) => time - burstStartTime >= MAX_BURST_DURATION_MS);

  return isOverdue ? 0 : EMAIL_DELAY_MS;
}
