export { getAvatarColors } from './avatarColors';
export { logoColors, type ColorScheme } from './colors';
export { iconSizes, motion, radii, sizes, spacing, TABLET_BREAKPOINT } from './metrics';
export { getTint, mixColors, palette } from './palette';
export { themes, type Theme } from './themes';
export type { Tone } from './tones';
export { fonts, type TextVariant } from './typography';
