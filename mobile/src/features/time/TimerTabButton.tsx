export function TimerTabButton(): null {
  return null;
}
