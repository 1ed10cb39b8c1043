import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { RecurrenceRow } from '../recurrence/RecurrenceRow';
import type { TaskSectionProps } from '../tasks/taskProps';
import { AssigneesRow } from './AssigneesRow';
import { CategoryRow } from './CategoryRow';
import { DatesRow } from './DatesRow';
import { LabelsRow } from './LabelsRow';
import { PriorityRow } from './PriorityRow';

/** The task's fields. Each one saves as soon as a value is chosen. */
export function FieldCard(props: TaskSectionProps): ReactElement {
  return (
    <Card role="group" aria-label="Task fields" padding="rows">
      <AssigneesRow {...props} />
      <PriorityRow {...props} />
      <DatesRow {...props} />
      <RecurrenceRow {...props} />
      <LabelsRow {...props} />
      <CategoryRow {...props} />
    </Card>
  );
}
