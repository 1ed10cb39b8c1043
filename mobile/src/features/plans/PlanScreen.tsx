import type { ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { PlanActions } from './PlanActions';
import { PlanView } from './PlanView';
import { usePlan } from './usePlan';

/** One plan on a screen of its own, opened from the Action plan. */
export function PlanScreen({ navigation, route: { params } }: ScreenProps<'Plan'>): ReactElement {
  const task = useDocuments(tables => tables.tasks.get(params.taskId));
  const taskTitle = task?.title ?? '';
  const plan = usePlan(params);
  const canEdit = usePermission('edit_tasks', params.projectId) && task?.archived === false;
  const openEditor = canEdit ? () => navigation.navigate('PlanEditor', params) : undefined;

  const header = (
    <ScreenHeader
      title="5W2H plan"
      subtitle={taskTitle}
      onBack={navigation.goBack}
      actions={<PlanActions taskTitle={taskTitle} answers={plan.answers} onEdit={openEditor} />}
    />
  );
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <PlanView {...plan} onEdit={openEditor} />
        <Button
          label="Open the task"
          variant="secondary"
          onPress={() => navigation.navigate('Task', params)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
