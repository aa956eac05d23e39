export function AircraftDetailScreen(): null {
  return null;
}
