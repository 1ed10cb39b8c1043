export function PlanEditorScreen(): null {
  return null;
}
