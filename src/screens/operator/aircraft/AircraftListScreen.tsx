export function AircraftListScreen(): null {
  return null;
}
