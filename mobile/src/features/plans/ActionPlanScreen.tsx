export function ActionPlanScreen(): null {
  return null;
}
