import type { ColorScheme } from './colors';

export type Tone = 'brand' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export interface ToneColors {
  background: string;
  /** Readable on `background` and on every surface. */
  text: string;
  /** For dots and bars, never for text. */
  solid: string;
}

export const tonesByScheme: Record<ColorScheme, Record<Tone, ToneColors>> = {
  light: {
    brand: { background: '#E6F8F7', text: '#067A76', solid: '#04B6B1' },
    neutral: { background: '#EEF2F5', text: '#475569', solid: '#94A3B8' },
    success: { background: '#D1FAE5', text: '#047857', solid: '#10B981' },
    warning: { background: '#FEF3C7', text: '#A84B08', solid: '#F59E0B' },
    danger: { background: '#FEE2E2', text: '#B91C1C', solid: '#EF4444' },
    info: { background: '#E0E7FF', text: '#4338CA', solid: '#6366F1' },
  },
  dark: {
    brand: { background: '#0C3A3C', text: '#2DD4CF', solid: '#04B6B1' },
    neutral: { background: '#26393F', text: '#C3D0D6', solid: '#94A3B8' },
    success: { background: '#114034', text: '#6EE7B7', solid: '#10B981' },
    warning: { background: '#3D361C', text: '#FCD34D', solid: '#F59E0B' },
    danger: { background: '#43282C', text: '#FCA5A5', solid: '#EF4444' },
    info: { background: '#252F5A', text: '#B4BEFD', solid: '#818CF8' },
  },
};
