const EDGE_ZONE_SIZE = 64;
const MAX_POINTS_PER_SECOND = 1300;
/** An item lifted inside an edge zone must move this far toward that edge before it scrolls. */
const MIN_TRANSLATION = 8;

/**
 * Returns the scroll velocity, in points per second, for a finger at `position` in a viewport that
 * extends from `start` to `end`. It grows quadratically toward each edge.
 */
export function getEdgeVelocity(
  position: number,
  translation: number,
  start: number,
  end: number,
): number {
  'worklet';
  if (Math.abs(translation) < MIN_TRANSLATION) return 0;
  const edgeDistance = translation < 0 ? position - start : end - position;
  if (edgeDistance >= EDGE_ZONE_SIZE) return 0;
  const depth = Math.min(1, 1 - edgeDistance / EDGE_ZONE_SIZE);
  return Math.sign(translation) * MAX_POINTS_PER_SECOND * depth ** 2;
}
