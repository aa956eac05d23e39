export function PayoutAccountScreen(): null {
  return null;
}
