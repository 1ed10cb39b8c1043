import { formatCount } from '@tidelane/domain/formatCount';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { useUserId } from '../../store/useSession';
import { useWorkspaceStatus } from '../../store/useWorkspace';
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
  const isSolo = useDocuments(selectIsSoloWorkspace);

  const ownCount = thisWeek.filter(task => isSolo || task.assignee_ids.includes(userId)).length;
  const projectCount = new Set(overdue.map(task => task.project_id)).size;
  const weekFigures = {
    value: thisWeek.length,
    caption: `${formatCount(ownCount, 'is', 'are')} yours`,
  };
  const overdueFigures = {
    value: overdue.length,
    caption: projectCount > 0 ? `in ${formatCount(projectCount, 'project')}` : 'All on time',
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

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
}));
