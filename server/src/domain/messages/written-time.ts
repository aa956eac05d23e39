/** A phone's clock can be wrong, so its time is limited to the period since the job was posted. */
export function clampWrittenTime(
  reportedAt: Date | undefined,
  postedAt: Date,
  now: Date,
): Date {
  if (reportedAt === undefined || reportedAt > now) {
    return now;
  }

  return reportedAt < postedAt ? postedAt : reportedAt;
}
