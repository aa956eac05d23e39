/** A phone's clock can be wrong, so its time is limited to the period in which the chat was open. */
export function clampWrittenTime(
  reportedAt: Date | undefined,
  chatOpenedAt: Date,
  now: Date,
): Date {
  if (reportedAt === undefined || reportedAt > now) {
    return now;
  }

  return reportedAt < chatOpenedAt ? chatOpenedAt : reportedAt;
}
