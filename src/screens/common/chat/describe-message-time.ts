import type { Message } from "../../../api/generated";
import { MIN_MESSAGE_DELAY_MS } from "../../../outbox/send-message";
import { joinDetails } from "../../../utils/text";
import {
  formatAirportDateTime,
  formatAirportTime,
  formatDuration,
  parseTimestamp,
} from "../../../utils/time";

/** "9:14 AM MST" or "9:14 AM MST · Delayed 38 min". A row stands under the day of `sentAt`, so another day is named. */
export function describeMessageTime(
  { writtenAt, sentAt }: Message,
  timeZone: string,
): string {
  const written = parseTimestamp(writtenAt, timeZone);
  const sent = parseTimestamp(sentAt, timeZone);
  const delayMs = sent.diff(written).toMillis();
  const formatTime = written.hasSame(sent, "day")
    ? formatAirportTime
    : formatAirportDateTime;

  return joinDetails(
    formatTime(writtenAt, timeZone),
    delayMs >= MIN_MESSAGE_DELAY_MS && `Delayed ${formatDuration(delayMs)}`,
  );
}
