import type { Task } from '@tidelane/domain/model/task';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCommands } from '../../store/useCommands';
import { Button } from '../../ui/Button';
import { CommentInput } from './CommentInput';
import { useCommentDraft } from './useCommentDraft';

interface CommentComposerProps {
  task: Task;
}

/** Writes a new comment. Its draft outlasts the screen and a restart. */
export function CommentComposer({ task }: CommentComposerProps): ReactElement {
  const { dispatch } = useCommands();
  const draft = useCommentDraft(task.id);

  function sendComment(): void {
    const comment = { comment_id: createUuid(), body: draft.encodeBody() };
    if (dispatch('comment.create', { ...getTaskReference(task), ...comment })) {
      draft.setContent(undefined);
    }
  }

  return (
    <CommentInput label="Write a comment" draft={draft}>
      <Button
        label="Send"
        icon={SendHorizontal}
        size="small"
        disabled={!draft.isValid}
        onPress={sendComment}
      />
    </CommentInput>
  );
}
