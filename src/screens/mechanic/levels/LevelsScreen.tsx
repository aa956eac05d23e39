export function LevelsScreen(): null {
  return null;
}
