import { queryByProject } from '@tidelane/domain/data/scopeQueries';
import { buildActionPlan } from '@tidelane/domain/plans/actionPlan';
import { formatMoney } from '@tidelane/domain/plans/money';
import { formatPlanText } from '@tidelane/domain/plans/planText';
import { useMemo, type ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { selectProjectTasks } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useRegion } from '../../store/useRegion';
import { useWorkspace, useWorkspaceStatus } from '../../store/useWorkspace';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { LoadingState } from '../shell/LoadingState';
import { ActionPlanList } from './ActionPlanList';
import { ShareTextButton } from './ShareTextButton';
import { useAnswerFormat } from './useAnswerFormat';

/** The plans of a project's unarchived tasks, with a total for each currency. */
export function ActionPlanScreen({ navigation, route }: ScreenProps<'ActionPlan'>): ReactElement {
  const { projectId } = route.params;
  const region = useRegion();
  const formatAnswers = useAnswerFormat();
  const { areTasksLoaded } = useWorkspaceStatus();
  const projectName = useDocuments(tables => tables.projects.get(projectId)?.name);
  const tasks = useDocuments(tables => selectProjectTasks(tables, projectId));
  const scope = { workspace_id: useWorkspace().id, project_id: projectId };
  const { documents: plans, status } = useLiveQuery(queryByProject('plans', scope));
  const { rows, totals } = useMemo(() => buildActionPlan(plans, tasks), [plans, tasks]);
  // Totals of a partial list would be wrong.
  const isLoaded = areTasksLoaded && status !== 'loading';

  function formatActionPlan(): string {
    return [
      `Action plan: ${projectName}`,
      ...rows.map(({ task, answers }) => formatPlanText(task.title, formatAnswers(answers))),
      ...totals.map(total => `Total in ${total.currency}: ${formatMoney(total, region)}`),
    ].join('\n\n');
  }

  const header = (
    <ScreenHeader
      title="Action plan"
      subtitle={projectName}
      onBack={navigation.goBack}
      actions={
        isLoaded &&
        rows.length > 0 && (
          <ShareTextButton label="Share the action plan" getText={formatActionPlan} />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      {isLoaded ? (
        <ActionPlanList rows={rows} totals={totals} />
      ) : (
        <ScreenScrollView>
          <LoadingState />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
