import { formatCount } from '@tidelane/domain/formatCount';
import type { Task } from '@tidelane/domain/model/task';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { useUserId } from '../../store/useSession';
import { usePermission, useWorkspaceStatus } from '../../store/useWorkspace';
import { createStyles } from '../../ui/createStyles';
import { StatTile } from '../../ui/StatTile';
import { selectIsSoloWorkspace } from '../assignees/assigneeSelectors';
import { useDueTasks } from './useDueTasks';

const LOADING_FIGURES = { value: '–', caption: 'Loading…' };

/** Two tiles that count, and open, the tasks due this week and the overdue ones. */
export function DueStats(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { areTasksLoaded } = useWorkspaceStatus();
  const { thisWeek, overdue } = useDueTasks();
  const canEdit = usePermission('edit_tasks');
  const isSolo = useDocuments(selectIsSoloWorkspace);

  const ownCount = thisWeek.filter(task => task.assignee_ids.includes(userId)).length;
  const isOwnCountShown = canEdit && !isSolo && thisWeek.length > 0;
  const weekFigures = {
    value: thisWeek.length,
    caption: isOwnCountShown
      ? `${formatCount(ownCount, 'is', 'are')} yours`
      : describeProjects(thisWeek, 'Nothing due'),
  };
  const overdueFigures = {
    value: overdue.length,
    caption: describeProjects(overdue, 'All on time'),
  };

  return (
    <View style={styles.row}>
      <StatTile
        {...(areTasksLoaded ? weekFigures : LOADING_FIGURES)}
        label="Due this week"
        icon={Calendar}
        onPress={() => navigation.navigate('DueTasks', { kind: 'thisWeek' })}
      />
      <StatTile
        {...(areTasksLoaded ? overdueFigures : LOADING_FIGURES)}
        label="Overdue"
        icon={CalendarX}
        tone="danger"
        onPress={() => navigation.navigate('DueTasks', { kind: 'overdue' })}
      />
    </View>
  );
}

function describeProjects(tasks: Task[], emptyText: string): string {
  const projectCount = new Set(tasks.map(task => task.project_id)).size;
  return projectCount > 0 ? `in ${formatCount(projectCount, 'project')}` : emptyText;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
}));
