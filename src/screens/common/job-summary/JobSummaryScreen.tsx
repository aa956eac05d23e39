export function JobSummaryScreen(): null {
  return null;
}
