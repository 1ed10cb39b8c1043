import type { ReactElement } from 'react';
import { setSavedValue, useSavedValue } from '../../store/savedValues';
import { selectActiveProjects } from '../../store/selectors';
import { useFocusedDocuments } from '../../store/useFocusedDocuments';
import { useUserId } from '../../store/useSession';
import { useToday } from '../../store/useToday';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { SectionCardList } from '../../ui/SectionCardList';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { selectOwnTasks } from '../assignees/assigneeSelectors';
import { WorkspaceHeader } from '../shell/WorkspaceHeader';
import { TasksLoadingGate } from '../team/TasksLoadingGate';
import { MyTaskRow } from './MyTaskRow';
import { groupingSchema, listMyWorkSections } from './myWorkSections';
import { NoAssignedTasks } from './NoAssignedTasks';

const SAVED_GROUPING_NAME = 'myWorkGrouping';
const GROUPING_OPTIONS = groupingSchema.options.map(value => ({ value, label: `By ${value}` }));

/** The user's open tasks across the workspace's projects. */
export function MyWorkScreen(): ReactElement {
  const userId = useUserId();
  const today = useToday();
  const tasks = useFocusedDocuments(tables => selectOwnTasks(tables, userId));
  const projects = useFocusedDocuments(selectActiveProjects);
  const grouping = useSavedValue(SAVED_GROUPING_NAME, groupingSchema) ?? 'date';
  const caption = grouping === 'project' ? 'column' : 'project';

  return (
    <Screen header={<WorkspaceHeader />}>
      <TasksLoadingGate>
        {tasks.length > 0 ? (
          <SectionCardList
            sections={listMyWorkSections(tasks, grouping, projects, today)}
            renderItem={task => <MyTaskRow task={task} caption={caption} />}
            header={
              <SegmentedControl
                label="Group tasks"
                options={GROUPING_OPTIONS}
                value={grouping}
                onChange={value => setSavedValue(SAVED_GROUPING_NAME, value)}
              />
            }
          />
        ) : (
          <ScreenScrollView>
            <NoAssignedTasks />
          </ScreenScrollView>
        )}
      </TasksLoadingGate>
    </Screen>
  );
}
