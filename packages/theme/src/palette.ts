import { colorsByScheme, type ColorScheme } from './colors';

/** The colors offered for projects, labels and categories. */
export const palette = [
  { name: 'Teal', hex: '#04B6B1' },
  { name: 'Blue', hex: '#0EA5E9' },
  { name: 'Indigo', hex: '#6366F1' },
  { name: 'Purple', hex: '#8B5CF6' },
  { name: 'Pink', hex: '#EC4899' },
  { name: 'Red', hex: '#EF4444' },
  { name: 'Orange', hex: '#F97316' },
  { name: 'Yellow', hex: '#EAB308' },
  { name: 'Green', hex: '#22C55E' },
  { name: 'Slate', hex: '#64748B' },
] as const;

const TINT_WEIGHT: Record<ColorScheme, number> = { light: 0.15, dark: 0.22 };
const RGB_CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(hex: string, offset: number): number {
  return parseInt(hex.slice(offset, offset + 2), 16);
}

/** Blends two `#RRGGBB` colors. `weight` is the share of `foreground`, from 0 to 1. */
export function mixColors(foreground: string, background: string, weight: number): string {
  const channels = RGB_CHANNEL_OFFSETS.map(offset => {
    const value =
      parseChannel(foreground, offset) * weight + parseChannel(background, offset) * (1 - weight);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Returns an opaque background in the hue of `hex`, on which `colors.text` is readable. */
export function getTint(hex: string, scheme: ColorScheme): string {
  return mixColors(hex, colorsByScheme[scheme].surface, TINT_WEIGHT[scheme]);
}
