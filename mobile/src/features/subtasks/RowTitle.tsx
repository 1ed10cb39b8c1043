import { sizes, spacing } from '@tidelane/theme';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { DRAG_DELAY_MS } from './ReorderableRow';

interface RowTitleProps {
  title: string;
  isDone: boolean;
  /** Undefined makes the title read-only. */
  onPress?(): void;
}

/** The title of a subtask or a checklist item. */
export function RowTitle({ title, isDone, onPress }: RowTitleProps): ReactElement {
  const text = <Text color={isDone ? 'muted' : 'default'}>{title}</Text>;
  if (!onPress) return <View style={styles.title}>{text}</View>;
  return (
    <Touchable
      aria-label={`Rename ${title}`}
      onPress={onPress}
      // With a long-press handler, the release that ends a drag is not a press.
      onLongPress={noop}
      delayLongPress={DRAG_DELAY_MS}
      style={styles.title}
    >
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md - 1,
    paddingRight: spacing.md,
  },
});
