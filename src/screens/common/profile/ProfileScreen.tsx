export function ProfileScreen(): null {
  return null;
}
