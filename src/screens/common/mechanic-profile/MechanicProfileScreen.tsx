export function MechanicProfileScreen(): null {
  return null;
}
