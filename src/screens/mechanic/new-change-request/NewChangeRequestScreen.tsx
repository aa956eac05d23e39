export function NewChangeRequestScreen(): null {
  return null;
}
