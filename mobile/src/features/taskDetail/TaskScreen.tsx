export function TaskScreen(): null {
  return null;
}
