import { useFocusEffect } from '@react-navigation/native';
import type { Project } from '@tidelane/domain/model/project';
import type { Task } from '@tidelane/domain/model/task';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/useLayout';
import { FilterChips } from '../filter/FilterChips';
import { SelectionBar } from '../selection/SelectionBar';
import { TaskDetail } from '../taskDetail/TaskDetail';
import { useOpenTask } from '../tasks/useOpenTask';
import { BoardHeader } from './BoardHeader';
import { BoardNotice } from './BoardNotice';
import { useBoardView } from './boardViews';
import { ProjectView } from './ProjectView';
import { SplitView } from './SplitView';

interface ProjectBoardProps {
  project: Project;
}

/** The Board screen of a loaded project. A task opens beside it on a tablet, above it on a phone. */
export function ProjectBoard({ project }: ProjectBoardProps): ReactElement {
  const { isTablet } = useLayout();
  const [view, setView] = useBoardView(project.id);
  const [paneTaskId, setPaneTaskId] = useState<string | null>(null);
  const openTaskPane = useCallback((task: Task) => setPaneTaskId(task.id), []);
  const openTaskScreen = useOpenTask();

  useFocusEffect(
    useCallback(() => {
      if (!paneTaskId) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setPaneTaskId(null);
        return true;
      });
      return () => subscription.remove();
    }, [paneTaskId]),
  );

  const pane = paneTaskId && (
    <TaskDetail
      key={paneTaskId}
      projectId={project.id}
      taskId={paneTaskId}
      isPane
      onClose={() => setPaneTaskId(null)}
    />
  );

  return (
    <Screen header={<BoardHeader project={project} view={view} onChangeView={setView} />}>
      <SplitView pane={pane}>
        <FilterChips projectId={project.id} />
        <BoardNotice project={project} />
        <ProjectView
          projectId={project.id}
          view={view}
          onOpenTask={isTablet ? openTaskPane : openTaskScreen}
        />
        <SelectionBar projectId={project.id} />
      </SplitView>
    </Screen>
  );
}
