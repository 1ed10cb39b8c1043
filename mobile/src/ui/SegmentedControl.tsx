import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './createStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHaptics } from './useHaptics';
import { useMaxFontScale } from './useMaxFontScale';

/** Keeps four segments on one line of a phone. */
const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** The accessible name of the group. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Switches between two to four views. Each segment has the role `tab`. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale(MAX_FONT_SCALE);
  const playHaptic = useHaptics();

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    // As the direct child of a row, a track of growing segments takes the row's whole width in Yoga.
    <View style={style}>
      <View role="tablist" aria-label={label} style={styles.track}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'default' : 'muted'}
                  align="center"
                  maxFontSizeMultiplier={maxFontScale}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.xs },
  segment: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
