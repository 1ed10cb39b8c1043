import type { Task } from '@tidelane/domain/model/task';
import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { partition, uniq } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectActiveTasks } from '../../../store/selectors';
import { useDocuments } from '../../../store/useDocuments';
import { useUserId } from '../../../store/useSession';
import { ColorDot } from '../../../ui/ColorDot';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { SearchField } from '../../../ui/SearchField';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useTaskSearch } from '../../search/useTaskSearch';
import { listEntryTasks } from './listEntryTasks';

const MAX_ROW_COUNT = 20;

interface TaskPickerSheetProps {
  title: string;
  recentEntries: TimeEntry[];
  onPick(task: Task): void;
  onClose(): void;
}

/** Searches all tasks. Before a search it lists recent tasks, then the user's own. */
export function TaskPickerSheet({
  title,
  recentEntries,
  onPick,
  onClose,
}: TaskPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const search = useTaskSearch(query);
  const suggestedTasks = useSuggestedTasks(recentEntries);
  const projectsById = useDocuments(tables => tables.projects);
  const tasks = search.terms.length > 0 ? search.tasks : suggestedTasks;

  function renderTask(task: Task): ReactElement {
    const project = projectsById.get(task.project_id);
    return (
      <ListRow
        key={task.id}
        title={task.title}
        subtitle={project?.name}
        leading={project && <ColorDot color={project.color} size={10} />}
        hasChevron={false}
        onPress={() => onPick(task)}
      />
    );
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <SearchField label="Search tasks" value={query} onChangeText={setQuery} />
      <View style={styles.results}>
        {tasks.slice(0, MAX_ROW_COUNT).map(renderTask)}
        {tasks.length === 0 && (
          <EmptyState
            icon={SearchX}
            title="No tasks found"
            message="Search for other words, or add the task to a board first."
          />
        )}
      </View>
      {tasks.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="muted" align="center">
          Search to find {tasks.length - MAX_ROW_COUNT} more.
        </Text>
      )}
    </Sheet>
  );
}

function useSuggestedTasks(recentEntries: TimeEntry[]): Task[] {
  const userId = useUserId();
  const tasks = useDocuments(selectActiveTasks);
  return useMemo(() => {
    const [ownTasks, otherTasks] = partition(tasks.filter(isOpen), task =>
      task.assignee_ids.includes(userId),
    );
    return uniq([...listEntryTasks(recentEntries, tasks), ...ownTasks, ...otherTasks]);
  }, [recentEntries, tasks, userId]);
}

// The minimum height keeps the search field from moving as the results shrink.
const styles = StyleSheet.create({ results: { minHeight: 400 } });
