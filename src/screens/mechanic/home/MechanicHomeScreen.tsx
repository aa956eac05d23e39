export function MechanicHomeScreen(): null {
  return null;
}
