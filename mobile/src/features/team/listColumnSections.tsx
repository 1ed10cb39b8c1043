import type { Task } from '@tidelane/domain/model/task';
import { comparePositions } from '@tidelane/domain/ordering';
import { spacing } from '@tidelane/theme';
import { groupBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import type { CardSection } from '../../ui/SectionCardList';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import type { Team } from './useTeam';

/** Returns a section for each column that holds any of `tasks`. A project's first one names it. */
export function listColumnSections(tasks: Task[], team: Team): CardSection<Task>[] {
  const tasksByColumn = groupBy([...tasks].sort(comparePositions), task => task.column_id);
  return team.projects.flatMap(project => {
    const columns =
      team.columnsByProject[project.id]?.filter(({ id }) => id in tasksByColumn) ?? [];
    return columns.map((column, index) => ({
      key: column.id,
      items: tasksByColumn[column.id] ?? [],
      header: (
        <View style={styles.header}>
          {index === 0 && (
            <SectionHeader title={project.name} detail={project.client_name ?? undefined} />
          )}
          <Text variant="overline" color="muted">
            {column.name}
          </Text>
        </View>
      ),
    }));
  });
}

const styles = StyleSheet.create({ header: { gap: spacing.xs } });
