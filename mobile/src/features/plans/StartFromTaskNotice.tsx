import type { Task } from '@tidelane/domain/model/task';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { InlineNotice } from '../../ui/InlineNotice';
import type { PlanForm } from './usePlanForm';

const SET_OPTIONS = { shouldDirty: true };

interface StartFromTaskNoticeProps {
  task: Task;
  form: PlanForm;
}

/** Offers to fill an empty plan's What, When and Who from its task. It overwrites nothing. */
export function StartFromTaskNotice({ task, form }: StartFromTaskNoticeProps): ReactElement | null {
  const [isAccepted, setIsAccepted] = useState(false);
  const assigneeId = useDocuments(tables => task.assignee_ids.find(id => tables.members.has(id)));
  if (isAccepted) return null;

  function fillFromTask(): void {
    const { what, when, who_id } = form.getValues();
    form.setValue('what', what || task.title, SET_OPTIONS);
    form.setValue('when', when ?? task.due_date, SET_OPTIONS);
    form.setValue('who_id', who_id ?? assigneeId ?? null, SET_OPTIONS);
    setIsAccepted(true);
  }

  return (
    <InlineNotice
      tone="brand"
      icon={WandSparkles}
      message="The task's title, deadline and assignee can answer What, When and Who."
      actions={[{ label: 'Start from the task', onPress: fillFromTask }]}
    />
  );
}
