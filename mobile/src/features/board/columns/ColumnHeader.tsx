import type { Column } from '@tidelane/domain/model/column';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Draggable } from '../../drag/Draggable';
import type { LiftItem } from '../../drag/useDrag';
import { useIsSelecting } from '../../selection/selectionStore';
import { COLUMN_HEADER_HEIGHT } from '../layout/columnLayout';
import { ColumnActions, type ColumnActionsProps } from './ColumnActions';
import { ColumnTitle, describeColumn } from './ColumnTitle';
import type { ColumnCountDescription } from './describeColumnCount';

interface ColumnHeaderProps extends ColumnActionsProps {
  count: ColumnCountDescription;
  /** Undefined for a user who may not reorder columns. */
  onLift: LiftItem<Column> | undefined;
}

/** A column's title, which is also an admin's drag handle, with "+" and the column's menu. */
export function ColumnHeader({
  column,
  count,
  onLift,
  onAddCard,
  onCollapse,
}: ColumnHeaderProps): ReactElement {
  const isSelecting = useIsSelecting();
  const titleProps = {
    role: 'heading',
    'aria-label': describeColumn({ column, count }),
    style: styles.title,
    children: <ColumnTitle column={column} count={count} />,
  } as const;

  return (
    <View style={styles.header}>
      {onLift && !isSelecting ? (
        <Draggable {...titleProps} onLift={view => onLift(column, view)} />
      ) : (
        <View {...titleProps} accessible />
      )}
      <ColumnActions column={column} onAddCard={onAddCard} onCollapse={onCollapse} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: COLUMN_HEADER_HEIGHT,
    paddingRight: spacing.xs,
  },
  title: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
  },
});
