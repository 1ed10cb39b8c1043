import { spacing } from '@tidelane/theme';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../store/routes';
import { selectActiveProjects, selectActiveTasks } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useUserId } from '../../store/useSession';
import { usePermission, useWorkspaceStatus } from '../../store/useWorkspace';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { selectIsSoloWorkspace } from '../assignees/assigneeSelectors';
import { LoadingState } from '../shell/LoadingState';
import { useOpenTask } from '../tasks/useOpenTask';
import { CalendarView } from './CalendarView';

/** The calendar of all active projects, of everyone's tasks or only the user's. */
export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const userId = useUserId();
  const openTask = useOpenTask();
  const canEdit = usePermission('edit_tasks');
  const { areTasksLoaded } = useWorkspaceStatus();
  const hasProjects = useDocuments(tables => selectActiveProjects(tables).length > 0);
  const allTasks = useDocuments(selectActiveTasks);
  const isSolo = useDocuments(selectIsSoloWorkspace);
  const [isMineOnlyChosen, setIsMineOnlyChosen] = useState(false);
  const hasMineOnlyChip = canEdit && !isSolo;
  const isMineOnly = hasMineOnlyChip && isMineOnlyChosen;
  const tasks = useMemo(
    () => (isMineOnly ? allTasks.filter(task => task.assignee_ids.includes(userId)) : allTasks),
    [allTasks, isMineOnly, userId],
  );

  function renderContent(): ReactElement {
    if (!areTasksLoaded && allTasks.length === 0) return <LoadingState />;
    if (hasProjects)
      return <CalendarView tasks={tasks} isReadOnly={!canEdit} onOpenTask={openTask} />;
    return (
      <EmptyState
        icon={CalendarDays}
        title="No projects yet"
        message="Deadlines show up here once the workspace has a project."
        action={{
          label: 'Go to Projects',
          onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
        }}
      />
    );
  }

  const mineOnlyChip = hasMineOnlyChip && (
    <View style={styles.chip}>
      <Chip
        label="Only mine"
        isSelected={isMineOnly}
        onPress={() => setIsMineOnlyChosen(!isMineOnly)}
      />
    </View>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Calendar"
          subtitle="All projects"
          onBack={navigation.goBack}
          actions={mineOnlyChip}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ chip: { marginRight: spacing.md } });
