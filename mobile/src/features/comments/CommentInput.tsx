import { findMentionQuery, matchesMentionQuery } from '@tidelane/domain/comments/typedMentions';
import type { Member } from '@tidelane/domain/model/member';
import { spacing } from '@tidelane/theme';
import { uniq } from 'es-toolkit';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { selectMembers } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Input } from '../../ui/Input';
import { useFieldBoxStyles } from '../../ui/useFieldBoxStyles';
import { MentionSuggestions } from './MentionSuggestions';
import type { CommentDraft, DraftContent } from './useCommentDraft';

const MAX_SUGGESTION_COUNT = 8;
const EMPTY_CONTENT: DraftContent = { text: '', mentionIds: [] };

interface CommentInputProps {
  label: string;
  draft: CommentDraft;
  autoFocus?: boolean;
  /** The buttons below the text. */
  children: ReactNode;
}

function listSuggestions(members: Member[], query: string | undefined): Member[] {
  if (query === undefined) return [];
  return members
    .filter(member => matchesMentionQuery(member.display_name, query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** The text box of a comment. After an `@`, it offers the matching people. */
export function CommentInput({
  label,
  draft,
  autoFocus,
  children,
}: CommentInputProps): ReactElement {
  const { text, mentionIds } = draft.content ?? EMPTY_CONTENT;
  const boxStyles = useFieldBoxStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [caretIndex, setCaretIndex] = useState(text.length);
  const textBeforeCaret = text.slice(0, caretIndex);
  const suggestions = listSuggestions(
    useDocuments(selectMembers),
    findMentionQuery(textBeforeCaret),
  );

  function replaceTextBeforeCaret(newText: string, newMentionIds: string[]): void {
    draft.setContent({ text: newText + text.slice(caretIndex), mentionIds: newMentionIds });
    setCaretIndex(newText.length);
    inputRef.current?.focus();
  }

  function startMention(): void {
    const separator = /\S$/.test(textBeforeCaret) ? ' ' : '';
    replaceTextBeforeCaret(`${textBeforeCaret}${separator}@`, mentionIds);
  }

  function completeMention({ display_name, user_id }: Member): void {
    const textBeforeMention = textBeforeCaret.slice(0, textBeforeCaret.lastIndexOf('@'));
    replaceTextBeforeCaret(`${textBeforeMention}@${display_name} `, uniq([user_id, ...mentionIds]));
  }

  return (
    <Field error={draft.error}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          draft.error !== undefined && boxStyles.invalid,
          styles.box,
        ]}
      >
        <Input
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          multiline
          autoFocus={autoFocus}
          value={text}
          onChangeText={typedText => draft.setContent({ text: typedText, mentionIds })}
          onSelectionChange={event => setCaretIndex(event.nativeEvent.selection.end)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {suggestions.length > 0 && (
          <MentionSuggestions members={suggestions} onChoose={completeMention} />
        )}
        <View style={styles.toolbar}>
          <IconButton
            icon={AtSign}
            label="Mention someone"
            color="muted"
            size="md"
            onPress={startMention}
            style={styles.mentionButton}
          />
          {children}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: spacing.xs },
  input: {
    maxHeight: 240,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    textAlignVertical: 'top',
  },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  mentionButton: { marginRight: 'auto' },
});
