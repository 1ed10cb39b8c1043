import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { memo, useState, type ReactElement } from 'react';
import { selectProjectColumns } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Checkbox } from '../../ui/Checkbox';
import { useBulkActions } from '../selection/useBulkActions';
import { TaskRow } from '../team/TaskRow';
import { TaskTimerButton } from '../time/TaskTimerButton';

/** Shows the check mark before the row leaves, and keeps a double tap from completing the next row. */
const COMPLETION_DELAY_MS = 350;

interface MyTaskRowProps {
  task: Task;
  /** Which of the task's locations the row names. */
  caption: 'project' | 'column';
}

/** A row of My work. It can complete the task when the task's board has a done column. */
export const MyTaskRow = memo(function MyTaskRow({ task, caption }: MyTaskRowProps): ReactElement {
  const { moveTasks } = useBulkActions(task.project_id);
  const location = useDocuments(tables =>
    caption === 'project'
      ? tables.projects.get(task.project_id)
      : tables.columns.get(task.column_id),
  );
  const doneColumn = useDocuments(tables =>
    selectProjectColumns(tables, task.project_id).find(column => column.is_done),
  );
  // An id and not a flag, because the list recycles this row for other tasks.
  const [checkedTaskId, setCheckedTaskId] = useState<string>();
  const isChecked = checkedTaskId === task.id;

  function completeTask(column: Column): void {
    setCheckedTaskId(task.id);
    setTimeout(() => {
      moveTasks([task], column);
      setCheckedTaskId(undefined);
    }, COMPLETION_DELAY_MS);
  }

  return (
    <TaskRow
      task={task}
      caption={location?.name}
      leading={
        doneColumn && (
          <Checkbox
            label={`Complete ${task.title}`}
            isLabelHidden
            shape="circle"
            isChecked={isChecked}
            disabled={isChecked}
            onChange={() => completeTask(doneColumn)}
          />
        )
      }
      trailing={<TaskTimerButton task={task} variant="icon" />}
    />
  );
});
