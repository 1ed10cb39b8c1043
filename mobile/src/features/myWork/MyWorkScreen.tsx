export function MyWorkScreen(): null {
  return null;
}
