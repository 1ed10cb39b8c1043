import type { Column } from '@tidelane/domain/model/column';
import { spacing } from '@tidelane/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { useLaneActions } from './laneContext';
import { wouldHideCards, type Lane } from './laneRows';

/** More chips would be taller than the card in the next cell. */
const MAX_SHORTCUT_COUNT = 2;

interface ColumnShortcutsProps {
  lane: Lane;
  columns: readonly Column[];
}

/** On a phone, fills a lane's empty first cell with chips that scroll to its open tasks. */
export function ColumnShortcuts({ lane, columns }: ColumnShortcutsProps): ReactElement | null {
  const { scrollToColumn, toggleCell } = useLaneActions();
  const { isTablet } = useLayout();
  const shortcuts = columns
    .map((column, index) => ({ column, index, taskCount: lane.cells[index]?.length ?? 0 }))
    .filter(({ column, taskCount }) => !column.is_done && taskCount > 0);
  if (isTablet || shortcuts.length === 0) return null;

  function revealCell(columnIndex: number, taskCount: number): void {
    if (wouldHideCards(lane, columnIndex, taskCount)) toggleCell(lane.key, columnIndex);
    scrollToColumn(columnIndex);
  }

  return (
    <View style={styles.shortcuts}>
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.title}>
        {`Nothing in ${columns[0]?.name}`}
      </Text>
      {shortcuts.slice(0, MAX_SHORTCUT_COUNT).map(({ column, index, taskCount }) => (
        <Chip
          key={column.id}
          label={`${column.name} · ${taskCount}`}
          trailingIcon={ChevronRight}
          onPress={() => revealCell(index, taskCount)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { alignSelf: 'center', maxWidth: '100%', marginVertical: 'auto' },
  title: { marginBottom: spacing.xxs, textAlign: 'center' },
});
