import type { ColorScheme } from './colors';
import { tonesByScheme, type ToneColors } from './tones';

export type AvatarColors = Pick<ToneColors, 'background' | 'text'>;

const { light, dark } = tonesByScheme;

const avatarColorsByScheme: Record<ColorScheme, AvatarColors[]> = {
  light: [
    light.info,
    light.success,
    light.warning,
    { background: '#D3F4F2', text: '#056561' },
    { background: '#FCE7F3', text: '#BE185D' },
    { background: '#E0F2FE', text: '#0369A1' },
    { background: '#F3E8FF', text: '#7E22CE' },
    { background: '#FFEDD5', text: '#9A3412' },
  ],
  dark: [
    dark.info,
    dark.success,
    dark.warning,
    dark.brand,
    { background: '#452B43', text: '#F9A8D4' },
    { background: '#123E52', text: '#7DD3FC' },
    { background: '#362F58', text: '#D8B4FE' },
    { background: '#463425', text: '#FDBA74' },
  ],
};

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65521;

function hashString(text: string): number {
  let hash = 0;
  for (const character of text) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return hash;
}

/** Returns the same hue for `userId` on every device and in both schemes. */
export function getAvatarColors(userId: string, scheme: ColorScheme): AvatarColors {
  const candidates = avatarColorsByScheme[scheme];
  return candidates[hashString(userId) % candidates.length] ?? tonesByScheme[scheme].neutral;
}
