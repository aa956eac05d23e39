export function PhotoViewerScreen(): null {
  return null;
}
