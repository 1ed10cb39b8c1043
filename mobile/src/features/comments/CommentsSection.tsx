import { queryLatestComments } from '@tidelane/domain/comments/commentQueries';
import { spacing } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../store/useLiveQuery';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { LoadingState } from '../shell/LoadingState';
import type { TaskSectionProps } from '../tasks/taskProps';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

const FIRST_PAGE_SIZE = 12;
const OLDER_PAGE_SIZE = 40;

/** The comment box, then a task's comments from the newest, a page at a time. */
export function CommentsSection({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  // The extra comment shows whether an older page exists.
  const { documents: comments, status } = useLiveQuery(queryLatestComments(task, visibleCount + 1));

  return (
    <Card role="group" aria-label="Comments" style={styles.card}>
      <SectionHeader title="Comments" />
      {!isReadOnly && <CommentComposer task={task} />}
      {comments.slice(0, visibleCount).map(comment => (
        <CommentRow key={comment.id} comment={comment} isReadOnly={isReadOnly} />
      ))}
      {status === 'loading' && <LoadingState rowCount={1} />}
      {status !== 'loading' && comments.length === 0 && (
        <Text color="muted">
          {isReadOnly ? 'No comments yet.' : 'No comments yet. Write the first one.'}
        </Text>
      )}
      {comments.length > visibleCount && (
        <Button
          label="Show older comments"
          variant="ghost"
          onPress={() => setVisibleCount(visibleCount + OLDER_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
