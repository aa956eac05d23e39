export function MechanicJobScreen(): null {
  return null;
}
