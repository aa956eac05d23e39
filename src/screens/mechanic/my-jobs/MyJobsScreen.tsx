export function MyJobsScreen(): null {
  return null;
}
