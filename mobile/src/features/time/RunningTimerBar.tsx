export function RunningTimerBar(): null {
  return null;
}
