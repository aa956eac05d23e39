export function QueueScreen(): null {
  return null;
}
