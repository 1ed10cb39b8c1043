import { radii, spacing } from '@tidelane/theme';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';
import type { StripOption } from './useDropStrip';

const MARGIN = 3;

interface DropStripOptionProps extends StripOption {
  /** Margins included. */
  width: number;
}

/** One target of a `DropStrip`. */
export const DropStripOption = memo(function DropStripOption({
  label,
  tone,
  width,
}: DropStripOptionProps): ReactElement {
  const { colors, tones } = useTheme();
  const isNeutral = tone === 'neutral';
  const backgroundColor = isNeutral ? colors.surfaceMuted : tones[tone].background;
  return (
    <View style={[styles.option, { width: width - 2 * MARGIN, backgroundColor }]}>
      <Text
        variant="captionStrong"
        color={isNeutral ? 'default' : tone}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  option: {
    justifyContent: 'center',
    margin: MARGIN,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.md,
  },
});
