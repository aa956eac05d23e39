export function QuoteFormScreen(): null {
  return null;
}
