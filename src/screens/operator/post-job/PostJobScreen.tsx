export function PostJobScreen(): null {
  return null;
}
