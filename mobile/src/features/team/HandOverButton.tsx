import type { Task } from '@tidelane/domain/model/task';
import type { AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { getHandOverVerb, HandOverSelect } from './HandOverSelect';
import { useCanHandOver } from './useCanHandOver';

interface HandOverButtonProps {
  task: Task;
  sourceId: AssigneeId;
}

/** Hands one task to someone else, from its row. */
export function HandOverButton({ task, sourceId }: HandOverButtonProps): ReactElement | null {
  if (!useCanHandOver()) return null;
  return (
    // The key closes an open list when the row is recycled for another task.
    <HandOverSelect
      key={task.id}
      tasks={[task]}
      sourceId={sourceId}
      renderTrigger={openList => (
        <IconButton
          icon={sourceId === null ? UserPlus : UserPen}
          label={`${getHandOverVerb(sourceId)} ${task.title}`}
          color="brand"
          size="md"
          onPress={openList}
        />
      )}
    />
  );
}
