import type { Column } from '@tidelane/domain/model/column';
import { comparePositions } from '@tidelane/domain/ordering';
import { FlashList } from '@shopify/flash-list';
import { countBy, groupBy } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useContext, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { selectProjectColumns, selectProjectTasks } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { createStyles } from '../../ui/createStyles';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { Text } from '../../ui/Text';
import { ContentWidthContext } from '../../ui/useContentInsets';
import { useFilteredTasks } from '../filter/useFilteredTasks';
import { CardComposer } from '../quickAdd/CardComposer';
import { useColumnBulkItems } from '../selection/useColumnBulkItems';
import type { ProjectViewProps } from '../tasks/taskProps';
import { BoardCard } from './BoardCard';

/** The project's columns, side by side. */
export function ColumnsView({
  projectId,
  tasks,
  isReadOnly,
  onOpenTask,
}: ProjectViewProps): ReactElement {
  const styles = useStyles();
  const columns = useDocuments(tables => selectProjectColumns(tables, projectId));
  const allTasks = useDocuments(tables => selectProjectTasks(tables, projectId));
  const { isFiltered } = useFilteredTasks(projectId);
  const width = Math.max(280, (useContext(ContentWidthContext) - 14) / columns.length - 10);
  const totalCounts = countBy(allTasks, task => task.column_id);
  const tasksByColumn = useMemo(
    () => groupBy([...tasks].sort(comparePositions), task => task.column_id),
    [tasks],
  );
  return (
    <ScrollView horizontal contentContainerStyle={styles.columns}>
      {columns.map(column => {
        const columnTasks = tasksByColumn[column.id] ?? [];
        const totalCount = totalCounts[column.id] ?? 0;
        return (
          <View
            key={column.id}
            role="group"
            aria-label={`${column.name} column`}
            style={[styles.column, { width }]}
          >
            <ColumnHeader
              column={column}
              isReadOnly={isReadOnly}
              countText={isFiltered ? `${columnTasks.length} of ${totalCount}` : `${totalCount}`}
            />
            <FlashList
              data={columnTasks}
              keyExtractor={task => task.id}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => (
                <View style={styles.card}>
                  <BoardCard task={item} isReadOnly={isReadOnly} onOpenTask={onOpenTask} />
                </View>
              )}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

function ColumnHeader({
  column,
  countText,
  isReadOnly,
}: {
  column: Column;
  countText: string;
  isReadOnly: boolean;
}): ReactElement {
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'composer' | 'menu' | null>(null);
  const items = useColumnBulkItems(column);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="bodyStrong">
        {column.name}
      </Text>
      <Text testID="column-count" variant="caption" color="muted" style={styles.count}>
        {countText}
      </Text>
      {!isReadOnly && (
        <IconButton
          icon={Plus}
          label={`Add a card to ${column.name}`}
          onPress={() => setOpenSheet('composer')}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={`Options for ${column.name}`}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        visible={openSheet === 'menu'}
        title={column.name}
        items={items}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'composer' && (
        <CardComposer column={column} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  columns: { padding: spacing.md, gap: 10 },
  column: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  header: { flexDirection: 'row', alignItems: 'center', height: 52, paddingLeft: spacing.lg },
  count: { flex: 1, marginLeft: spacing.sm },
  card: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}));
