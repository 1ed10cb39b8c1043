import { radii, sizes, spacing } from '@tidelane/theme';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';
import { DRAG_DELAY_MS } from './ReorderableRow';

interface RowTitleProps {
  title: string;
  isDone: boolean;
  /** Undefined makes the title read-only. */
  onPress?(): void;
}

/** The title of a subtask or a checklist item. */
export function RowTitle({ title, isDone, onPress }: RowTitleProps): ReactElement {
  const { colors, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Centers the first line on the checkbox.
  const paddingVertical = Math.max(
    0,
    (sizes.touchTarget - typography.body.lineHeight * fontScale) / 2,
  );
  const style = [styles.title, { paddingVertical }];
  const text = <Text color={isDone ? 'muted' : 'default'}>{title}</Text>;
  if (!onPress) return <View style={style}>{text}</View>;
  return (
    <Touchable
      aria-label={`Rename ${title}`}
      onPress={onPress}
      // With a long-press handler, the release that ends a drag is not a press.
      onLongPress={noop}
      delayLongPress={DRAG_DELAY_MS}
      style={style}
      // The press lasts for the whole drag, so it must not fade the text.
      pressedStyle={{ backgroundColor: colors.brandTint }}
    >
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
    borderRadius: radii.md,
  },
});
