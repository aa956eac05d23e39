export function BoardScreen(): null {
  return null;
}
