import type { Theme, Tone } from '@tidelane/theme';

export type TextColor = 'default' | 'muted' | 'onBrand' | 'onDanger' | Tone;

/** Resolves the color meaning of a text or an icon. */
export function getTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case 'default':
      return theme.colors.text;
    case 'muted':
      return theme.colors.textMuted;
    case 'onBrand':
    case 'onDanger':
      return theme.colors[color];
    default:
      return theme.tones[color].text;
  }
}
