import { formatInstant } from '@tidelane/domain/formatInstant';
import type { Comment } from '@tidelane/domain/model/comment';
import { isPending } from '@tidelane/sync/outbox/OutboxEntry';
import { spacing } from '@tidelane/theme';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutbox } from '../../store/useOutbox';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';

interface CommentBylineProps {
  comment: Comment;
  authorName: string;
}

/** A comment's author and time, and whether it was edited or is waiting in the outbox. */
export function CommentByline({ comment, authorName }: CommentBylineProps): ReactElement {
  const { locale } = useRegion();
  const today = useToday();
  const isWaiting = useOutbox(({ entries }) =>
    entries.some(
      entry => isPending(entry) && entry.writes.some(({ key }) => key.id === comment.id),
    ),
  );
  return (
    <View style={styles.byline}>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.author}>
        {authorName}
      </Text>
      <Text variant="caption" color="muted">
        {formatInstant(comment.created_at, today, locale)}
        {comment.edited_at !== null && ' · edited'}
      </Text>
      {isWaiting && <Pill tone="warning" icon={Clock} label="Waiting" />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the text clear of the comment's menu button.
  byline: {
    paddingRight: spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  author: { flexShrink: 1 },
});
