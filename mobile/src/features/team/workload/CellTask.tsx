import type { Task } from '@tidelane/domain/model/task';
import type { AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { radii, spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDocuments } from '../../../store/useDocuments';
import { Card } from '../../../ui/Card';
import { CardSegment } from '../../../ui/CardSegment';
import { HandOverButton } from '../HandOverButton';
import { TaskRow } from '../TaskRow';

interface CellTaskProps {
  task: Task;
  assigneeId: AssigneeId;
}

/** A task of the expanded cell, which can be rescheduled or handed over from there. */
export function CellTask({ task, assigneeId }: CellTaskProps): ReactElement {
  const projectName = useDocuments(tables => tables.projects.get(task.project_id)?.name);
  return (
    <CardSegment style={styles.segment}>
      <Card padding="none" style={styles.card}>
        <TaskRow
          task={task}
          caption={projectName}
          trailing={<HandOverButton task={task} sourceId={assigneeId} />}
        />
      </Card>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  card: { borderRadius: radii.control },
});
