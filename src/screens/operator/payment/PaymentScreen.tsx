export function PaymentScreen(): null {
  return null;
}
