import type { Task } from '@tidelane/domain/model/task';
import { getFirstName } from '@tidelane/domain/profile/getFirstName';
import { xor } from 'es-toolkit';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUserLookup } from '../../store/useUserLookup';
import { Card } from '../../ui/Card';
import { Checkbox } from '../../ui/Checkbox';
import { EmptyState } from '../../ui/EmptyState';
import { SectionCardList } from '../../ui/SectionCardList';
import { useWeekHoursByMember } from '../time/useWeekHoursByMember';
import { AssigneeSummary } from './AssigneeSummary';
import { HandOverBar } from './HandOverBar';
import { HandOverButton } from './HandOverButton';
import { listColumnSections } from './listColumnSections';
import { TaskRow } from './TaskRow';
import { useCanHandOver } from './useCanHandOver';
import type { Assignee, Team } from './useTeam';

interface PersonTasksProps {
  assignee: Assignee;
  team: Team;
}

/** An assignee's open tasks by project and column, to hand over singly, in a selection or all. */
export function PersonTasks({ assignee, team }: PersonTasksProps): ReactElement {
  const { id: assigneeId, tasks } = assignee;
  const canHandOver = useCanHandOver();
  const lookUpUser = useUserLookup();
  const weekHours = useWeekHoursByMember().get(assigneeId ?? '');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function renderTask(task: Task): ReactElement {
    const otherNames = task.assignee_ids
      .filter(id => id !== assigneeId)
      .map(id => getFirstName(lookUpUser(id).name));
    return (
      <TaskRow
        task={task}
        caption={otherNames.length > 0 ? `With ${otherNames.join(', ')}` : undefined}
        leading={
          canHandOver && (
            <Checkbox
              label={`Select ${task.title}`}
              isLabelHidden
              isChecked={selectedIds.includes(task.id)}
              onChange={() => setSelectedIds(xor(selectedIds, [task.id]))}
            />
          )
        }
        trailing={<HandOverButton task={task} sourceId={assigneeId} />}
      />
    );
  }

  return (
    <>
      <SectionCardList
        sections={listColumnSections(tasks, team)}
        renderItem={renderTask}
        header={
          <Card style={styles.summary}>
            <AssigneeSummary
              assignee={assignee}
              maxTaskCount={tasks.length}
              weekHours={weekHours}
            />
          </Card>
        }
        emptyState={
          <EmptyState
            icon={CircleCheckBig}
            title="No open tasks"
            message={
              assigneeId
                ? 'Tasks assigned to them show up here.'
                : 'Tasks with nobody on them show up here.'
            }
          />
        }
      />
      {canHandOver && tasks.length > 0 && (
        <HandOverBar
          assignee={assignee}
          selectedTasks={tasks.filter(task => selectedIds.includes(task.id))}
          onClearSelection={() => setSelectedIds([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: 10 } });
