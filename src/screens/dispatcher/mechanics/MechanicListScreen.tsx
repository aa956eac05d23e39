export function MechanicListScreen(): null {
  return null;
}
