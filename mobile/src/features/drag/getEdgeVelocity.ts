const EDGE_ZONE_SIZE = 64;
const MAX_POINTS_PER_SECOND = 1300;

/**
 * Returns the scroll velocity, in points per second, for a finger at `position` in a viewport that
 * extends from `start` to `end`. It grows quadratically toward each edge.
 */
export function getEdgeVelocity(position: number, start: number, end: number): number {
  'worklet';
  const edgeDistance = Math.min(position - start, end - position);
  if (edgeDistance >= EDGE_ZONE_SIZE) return 0;
  const direction = position < (start + end) / 2 ? -1 : 1;
  const depth = Math.min(1, 1 - edgeDistance / EDGE_ZONE_SIZE);
  return direction * MAX_POINTS_PER_SECOND * depth ** 2;
}
