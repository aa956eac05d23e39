export function ChangeRequestsScreen(): null {
  return null;
}
