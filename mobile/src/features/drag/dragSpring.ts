/** Almost critically damped, because a dragged item can travel the height of the screen. */
export const DRAG_SPRING = { mass: 1, stiffness: 600, damping: 42, energyThreshold: 1e-5 };
