import { countAnswers } from '@tidelane/domain/plans/planAnswers';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { SectionHeader } from '../../ui/SectionHeader';
import type { TaskSectionProps } from '../tasks/taskProps';
import { PlanActions } from './PlanActions';
import { PlanView } from './PlanView';
import { usePlan } from './usePlan';

/** A task's 5W2H plan inside Task detail. */
export function PlanSection({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const params = { projectId: task.project_id, taskId: task.id };
  const plan = usePlan(params);
  const openEditor = isReadOnly ? undefined : () => navigation.navigate('PlanEditor', params);
  return (
    <>
      {countAnswers(plan.answers) > 0 && (
        <SectionHeader
          title="5W2H plan"
          trailing={
            <PlanActions taskTitle={task.title} answers={plan.answers} onEdit={openEditor} />
          }
        />
      )}
      <PlanView {...plan} onEdit={openEditor} />
    </>
  );
}
