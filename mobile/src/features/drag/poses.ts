import type { Point } from './dragTypes';

/** A lifted item's appearance. `x` and `y` are its translation from where it was lifted. */
interface Pose extends Point {
  scale: number;
  degrees: number;
  opacity: number;
}

export const RESTING_POSE: Pose = { x: 0, y: 0, scale: 1, degrees: 0, opacity: 1 };
export const LIFTED_POSE: Pose = { ...RESTING_POSE, scale: 1.03, degrees: -2.5 };

export function interpolatePose(from: Pose, to: Pose, progress: number): Pose {
  'worklet';
  const interpolateField = (field: keyof Pose): number =>
    from[field] + (to[field] - from[field]) * progress;
  return {
    x: interpolateField('x'),
    y: interpolateField('y'),
    scale: interpolateField('scale'),
    degrees: interpolateField('degrees'),
    opacity: interpolateField('opacity'),
  };
}
