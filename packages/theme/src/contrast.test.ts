import fc from 'fast-check';
import { getAvatarColors } from './avatarColors';
import { getTint } from './palette';
import { themes } from './themes';

const MIN_CONTRAST = 4.5;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hex: string) {
  const getLinearChannel = (offset: number) => {
    const value = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the maximum contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.values(themes))('$scheme theme contrast', ({ scheme, colors, tones }) => {
  describe.each(['background', 'surface', 'surfaceMuted', 'surfaceRaised', 'brandTint'] as const)(
    'on %s',
    surface => {
      test.each(['text', 'textMuted', 'brand', 'danger'] as const)('%s', text => {
        expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
      });

      test.each(Object.entries(tones))('%s tone text', (_name, tone) => {
        expect(getContrast(tone.text, colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
      });
    },
  );

  test.each([
    ['onBrand', 'brand'],
    ['onDanger', 'danger'],
    ['inverseText', 'inverseSurface'],
    ['inverseBrand', 'inverseSurface'],
  ] as const)('%s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.entries(tones))('%s tone text on its background', (_name, tone) => {
    expect(getContrast(tone.text, tone.background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('text on the tint of any color', () => {
    const hexColor = fc.nat(0xffffff).map(value => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(hexColor, hex => {
        expect(getContrast(colors.text, getTint(hex, scheme))).toBeGreaterThanOrEqual(MIN_CONTRAST);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the initials of any user', () => {
    fc.assert(
      fc.property(fc.string(), userId => {
        const { text, background } = getAvatarColors(userId, scheme);
        expect(getContrast(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
