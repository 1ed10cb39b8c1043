export function TimeReviewScreen(): null {
  return null;
}
