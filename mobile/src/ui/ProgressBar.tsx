import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from './useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  /** Defaults to the theme's accent. */
  color?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** A horizontal bar that fills its parent's width. In a row, give it `flex: 1`. */
export const ProgressBar = memo(function ProgressBar({
  progress,
  label,
  color,
  height = 6,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={style}
    >
      <Bar
        progress={progress}
        // A recycled list row would animate from the previous item's value.
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={color ?? colors.accent}
        unfilledColor={colors.border}
      />
    </View>
  );
});
