export type ColorScheme = 'light' | 'dark';

export interface Colors {
  /** Behind a screen's content. */
  background: string;
  /** Cards, headers, sheets and fields. */
  surface: string;
  /** Board columns and the track of a segmented control. */
  surfaceMuted: string;
  /** Drawn above a surface: dropdown lists and the selected segment. */
  surfaceRaised: string;
  text: string;
  textMuted: string;
  border: string;
  /** The outline of fields, chips and secondary buttons. */
  borderStrong: string;
  brand: string;
  onBrand: string;
  brandTint: string;
  /** Bars and highlights. Its contrast is too low for text. */
  accent: string;
  danger: string;
  onDanger: string;
  /** The toast, which inverts the scheme. */
  inverseSurface: string;
  inverseText: string;
  inverseBrand: string;
  switchTrack: string;
  switchThumb: string;
  backdrop: string;
}

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: {
    background: '#F8F9FB',
    surface: '#FFFFFF',
    surfaceMuted: '#EEF2F5',
    surfaceRaised: '#FFFFFF',
    text: '#0F172A',
    textMuted: '#566579',
    border: '#E6ECF0',
    borderStrong: '#D3DCE3',
    brand: '#067A76',
    onBrand: '#FFFFFF',
    brandTint: '#E6F8F7',
    accent: '#04B6B1',
    danger: '#B91C1C',
    onDanger: '#FFFFFF',
    inverseSurface: '#13262B',
    inverseText: '#E8F2F2',
    inverseBrand: '#2DD4CF',
    switchTrack: '#94A3B8',
    switchThumb: '#FFFFFF',
    backdrop: 'rgba(15, 23, 42, 0.45)',
  },
  dark: {
    background: '#071316',
    surface: '#13262B',
    surfaceMuted: '#0E1C20',
    surfaceRaised: '#1B3339',
    text: '#E8F2F2',
    textMuted: '#94A8AE',
    border: '#1F3338',
    borderStrong: '#2E484F',
    brand: '#2DD4CF',
    onBrand: '#042221',
    brandTint: '#0C3A3C',
    accent: '#04B6B1',
    danger: '#FCA5A5',
    onDanger: '#3B0A0A',
    inverseSurface: '#E8F2F2',
    inverseText: '#0F172A',
    inverseBrand: '#056561',
    switchTrack: '#4A636A',
    switchThumb: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};

/** The logo is the same in both schemes. */
export const logoColors = { background: '#067A76', bar: '#FFFFFF', accentBar: '#7FE7E2' } as const;
