import type { Column } from '@tidelane/domain/model/column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { createStyles } from '../../../ui/createStyles';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import type { ColumnCountDescription } from './describeColumnCount';

const MAX_FONT_SCALE = 1.5;

interface ColumnTitleProps {
  column: Column;
  count: ColumnCountDescription;
}

/** A column's name, its done mark and its count, as the children of a row. */
export function ColumnTitle({ column, count }: ColumnTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {column.is_done && <Icon icon={CircleCheck} size="sm" color="success" />}
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {column.name}
      </Text>
      <Text
        testID="column-count"
        variant={count.tone ? 'captionStrong' : 'caption'}
        color={count.tone ?? 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.count, count.tone && [styles.badge, styles[count.tone]]]}
      >
        {count.text}
      </Text>
    </>
  );
}

/** Returns what a screen reader says for a `ColumnTitle`. */
export function describeColumn({ column, count }: ColumnTitleProps): string {
  return `${column.name}, ${column.is_done ? 'done column, ' : ''}${count.label}`;
}

const useStyles = createStyles(({ fonts, radii, spacing, tones }) => ({
  name: { flexShrink: 1, fontFamily: fonts.bold },
  count: { flexShrink: 0 },
  badge: { overflow: 'hidden', paddingHorizontal: spacing.sm, borderRadius: radii.sm },
  warning: { backgroundColor: tones.warning.background },
  danger: { backgroundColor: tones.danger.background },
}));
