export function DispatchJobScreen(): null {
  return null;
}
