import { splitCommentBody } from '@tidelane/domain/comments/mentions';
import type { Comment } from '@tidelane/domain/model/comment';
import type { ReactElement } from 'react';
import { useUserLookup } from '../../store/useUserLookup';
import { LinkedText } from '../../ui/LinkedText';
import { Text } from '../../ui/Text';

interface CommentBodyProps {
  comment: Comment;
}

/** A comment's text, with its links and with its mentions under people's current names. */
export function CommentBody({ comment }: CommentBodyProps): ReactElement {
  const getUser = useUserLookup();
  return (
    <Text selectable>
      {splitCommentBody(comment).map((segment, index) =>
        segment.kind === 'text' ? (
          <LinkedText key={index}>{segment.text}</LinkedText>
        ) : (
          <Text key={index} variant="bodyStrong" color="brand">
            @{getUser(segment.userId).name}
          </Text>
        ),
      )}
    </Text>
  );
}
