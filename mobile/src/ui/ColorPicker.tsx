import { palette } from '@tidelane/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from './createStyles';
import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  /** A `#RRGGBB` color. */
  value: string;
  onChange(hex: string): void;
  label?: string;
}

/** Picks one of the palette's colors. Each swatch is a radio named after its color. */
export function ColorPicker({ value, onChange, label = 'Color' }: ColorPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {palette.map(({ name, hex }) => {
          const isSelected = hex === value.toUpperCase();
          return (
            <Touchable
              key={hex}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(hex)}
              style={styles.target}
            >
              <View style={[styles.ring, isSelected && { borderColor: hex }]}>
                <View style={[styles.swatch, { backgroundColor: hex }]}>
                  {isSelected && <Icon icon={Check} color="onBrand" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  target: { width: '20%', alignItems: 'center' },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
