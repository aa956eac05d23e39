export function EarningsScreen(): null {
  return null;
}
