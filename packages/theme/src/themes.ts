import { colorsByScheme, type Colors, type ColorScheme } from './colors';
import { iconSizes, opacities, radii, sizes, spacing } from './metrics';
import { tonesByScheme, type Tone, type ToneColors } from './tones';
import { fonts, typography } from './typography';

/** Values for the `boxShadow` style. */
type Shadows = Record<'card' | 'control' | 'floating' | 'glow', string>;

const shadowsByScheme: Record<ColorScheme, Shadows> = {
  light: {
    card: '0px 2px 8px rgba(15, 23, 42, 0.05)',
    control: '0px 1px 3px rgba(15, 23, 42, 0.14)',
    floating: '0px 8px 28px rgba(15, 23, 42, 0.16)',
    glow: '0px 6px 16px rgba(4, 182, 177, 0.35)',
  },
  dark: {
    card: '0px 2px 8px rgba(0, 0, 0, 0.2)',
    control: '0px 1px 3px rgba(0, 0, 0, 0.4)',
    floating: '0px 8px 28px rgba(0, 0, 0, 0.55)',
    glow: '0px 6px 16px rgba(45, 212, 207, 0.25)',
  },
};

const commonTokens = { spacing, radii, sizes, iconSizes, opacities, fonts, typography };

export type Theme = typeof commonTokens & {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  shadows: Shadows;
};

function createTheme(scheme: ColorScheme): Theme {
  return {
    ...commonTokens,
    scheme,
    colors: colorsByScheme[scheme],
    tones: tonesByScheme[scheme],
    shadows: shadowsByScheme[scheme],
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
