export function ApplicationReviewScreen(): null {
  return null;
}
