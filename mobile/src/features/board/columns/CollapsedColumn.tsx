import type { Column } from '@tidelane/domain/model/column';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ColumnHighlight } from '../cards/ColumnHighlight';
import { ColumnTitle, describeColumn } from './ColumnTitle';
import type { ColumnCountDescription } from './describeColumnCount';
import { NarrowColumn } from './NarrowColumn';

interface CollapsedColumnProps {
  column: Column;
  count: ColumnCountDescription;
  onExpand(): void;
}

/** A column that the user has collapsed for themselves. It still takes drops. */
export function CollapsedColumn({ column, count, onExpand }: CollapsedColumnProps): ReactElement {
  return (
    <View>
      <NarrowColumn
        icon={UnfoldHorizontal}
        label={`Expand ${describeColumn({ column, count })}`}
        onPress={onExpand}
      >
        <ColumnTitle column={column} count={count} />
      </NarrowColumn>
      <ColumnHighlight columnId={column.id} />
    </View>
  );
}
