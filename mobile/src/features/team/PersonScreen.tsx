export function PersonScreen(): null {
  return null;
}
