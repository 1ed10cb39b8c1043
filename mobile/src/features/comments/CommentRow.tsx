import type { Comment } from '@tidelane/domain/model/comment';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUserLookup } from '../../store/useUserLookup';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { createStyles } from '../../ui/createStyles';
import { RowMenuButton } from '../tasks/RowMenuButton';
import { CommentBody } from './CommentBody';
import { CommentByline } from './CommentByline';
import { CommentInput } from './CommentInput';
import { useCommentActions } from './useCommentActions';
import { useCommentDraft } from './useCommentDraft';

interface CommentRowProps {
  comment: Comment;
  isReadOnly: boolean;
}

/** One comment, which its author edits in place. */
export const CommentRow = memo(function CommentRow({
  comment,
  isReadOnly,
}: CommentRowProps): ReactElement {
  const styles = useStyles();
  const author = useUserLookup()(comment.author_id);
  const draft = useCommentDraft(comment.id);
  const { menuItems, saveEdit } = useCommentActions(comment, draft);
  const isEditing = draft.content !== undefined && !isReadOnly;

  return (
    <View role="article" style={styles.row}>
      <Avatar {...author} size={32} />
      <View style={styles.content}>
        <CommentByline comment={comment} authorName={author.name} />
        {isEditing ? (
          <CommentInput label="Edit the comment" draft={draft} autoFocus>
            <Button
              label="Cancel"
              variant="ghost"
              size="small"
              onPress={() => draft.setContent(undefined)}
            />
            <Button label="Save" size="small" disabled={!draft.isValid} onPress={saveEdit} />
          </CommentInput>
        ) : (
          <CommentBody comment={comment} />
        )}
      </View>
      {!isReadOnly && !isEditing && menuItems.length > 0 && (
        <View style={styles.menu}>
          <RowMenuButton
            title={`Comment by ${author.name}`}
            label="Comment options"
            items={menuItems}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginRight: -spacing.md,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
  },
  content: { flex: 1, gap: spacing.xxs },
  menu: { position: 'absolute', top: 0, right: 0 },
}));
