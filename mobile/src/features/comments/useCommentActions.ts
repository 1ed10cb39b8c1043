import { canDeleteComment, canEditComment } from '@tidelane/domain/comments/commentAccess';
import { formatCommentBody } from '@tidelane/domain/comments/mentions';
import type { Comment } from '@tidelane/domain/model/comment';
import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCommands } from '../../store/useCommands';
import { useUserId } from '../../store/useSession';
import { useUserLookup } from '../../store/useUserLookup';
import { useMembership } from '../../store/useWorkspace';
import { confirmAction } from '../../ui/confirmAction';
import type { MenuItem } from '../../ui/MenuSheet';
import type { CommentDraft } from './useCommentDraft';

interface CommentActions {
  /** Only those that the user's role allows on this comment. */
  menuItems: MenuItem[];
  saveEdit(): void;
}

/** Edits `comment` through `draft`, or deletes it. */
export function useCommentActions(comment: Comment, draft: CommentDraft): CommentActions {
  const { dispatch } = useCommands();
  const getUser = useUserLookup();
  const userId = useUserId();
  const role = useMembership()?.role;
  const { project_id, task_id } = comment;
  const reference = { project_id, task_id, comment_id: comment.id };

  function startEditing(): void {
    const text = formatCommentBody(comment, mentionId => getUser(mentionId).name);
    draft.setContent({ text, mentionIds: comment.mention_ids });
  }

  function saveEdit(): void {
    if (dispatch('comment.edit', { ...reference, body: draft.encodeBody() })) {
      draft.setContent(undefined);
    }
  }

  async function deleteComment(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this comment?',
      message: 'It is deleted for everyone.',
      confirmLabel: 'Delete comment',
      isDestructive: true,
    });
    if (isConfirmed) dispatch('comment.delete', reference);
  }

  const editItem = { label: 'Edit', icon: Pencil, onPress: startEditing };
  const deleteItem = { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteComment };
  const menuItems = compact([
    canEditComment(comment, userId, role) && editItem,
    canDeleteComment(comment, userId, role) && deleteItem,
  ]);
  return { menuItems, saveEdit };
}
