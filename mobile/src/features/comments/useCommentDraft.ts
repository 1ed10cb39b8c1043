import { commentTextSchema } from '@tidelane/domain/comments/commentSchemas';
import { encodeMentions } from '@tidelane/domain/comments/typedMentions';
import { z } from 'zod';
import { setSavedValue, useSavedValue } from '../../store/savedValues';
import { selectMembers } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useUserLookup } from '../../store/useUserLookup';

/** `text` shows mentions as `@Name`. `mentionIds` decides between people with equal names. */
const draftContentSchema = z.object({ text: z.string(), mentionIds: z.array(z.string()) });

export type DraftContent = z.infer<typeof draftContentSchema>;

export interface CommentDraft {
  /** Undefined while there is no draft. */
  content: DraftContent | undefined;
  error: string | undefined;
  isValid: boolean;
  setContent(content: DraftContent | undefined): void;
  /** Returns the text in the form in which it is stored. */
  encodeBody(): string;
}

/** A comment being written for a task, or an edit of a comment, kept on the device under `ownerId`. */
export function useCommentDraft(ownerId: string): CommentDraft {
  const savedName = `comment_drafts/${ownerId}`;
  const content = useSavedValue(savedName, draftContentSchema);
  const members = useDocuments(selectMembers);
  const getUser = useUserLookup();
  const text = content?.text.trim() ?? '';
  const error =
    text === '' ? undefined : commentTextSchema.safeParse(text).error?.issues[0]?.message;

  function encodeBody(): string {
    const userIds = [...(content?.mentionIds ?? []), ...members.map(member => member.user_id)];
    return encodeMentions(text, userIds.map(getUser));
  }

  return {
    content,
    error,
    isValid: text !== '' && error === undefined,
    setContent: newContent => setSavedValue(savedName, newContent),
    encodeBody,
  };
}
