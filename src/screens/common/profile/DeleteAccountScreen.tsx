export function DeleteAccountScreen(): null {
  return null;
}
