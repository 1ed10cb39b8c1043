export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** `control` is for buttons, fields and board cards. */
export const radii = { sm: 8, md: 12, control: 16, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  dialogMaxWidth: 400,
  sheetMaxWidth: 560,
  contentMaxWidth: 720,
  wideContentMaxWidth: 1120,
} as const;

export const iconSizes = { xs: 12, sm: 16, md: 20, lg: 22, xl: 28 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

/** Durations are in milliseconds. */
export const motion = {
  durations: { fast: 120, normal: 200, slow: 800 },
  spring: { damping: 20, stiffness: 400, mass: 0.6 },
  pressedScale: 0.97,
} as const;

/** The window width, in points, from which the tablet layout applies. */
export const TABLET_BREAKPOINT = 768;
