import type { Column } from '@tidelane/domain/model/column';
import { findTitleError } from '@tidelane/domain/quickAdd/entryLines';
import type { TextState } from '@tidelane/domain/quickAdd/listSuggestions';
import { sizes, spacing } from '@tidelane/theme';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Sheet } from '../../ui/Sheet';
import { ComposerHint } from './ComposerHint';
import { ComposerToolbar } from './ComposerToolbar';
import { EntryField } from './EntryField';
import { EntryPreview } from './EntryPreview';
import { SuggestionChips } from './SuggestionChips';
import { useCreateCards, type CardDefaults } from './useCreateCards';
import { useEntryDraft } from './useEntryDraft';

interface CardComposerProps {
  column: Column;
  defaults?: CardDefaults;
  /** Says where the cards go. Defaults to the column's name. */
  subtitle?: string;
  /** Called with the last card of each submission. */
  onCreated?(taskId: string): void;
  onClose(): void;
}

/** What "+" opens: a sheet that adds cards to a column and stays open. Mount it to open it. */
export function CardComposer({
  column,
  defaults,
  subtitle = column.name,
  onCreated,
  onClose,
}: CardComposerProps): ReactElement {
  const draft = useEntryDraft(column.id);
  const createCards = useCreateCards(column, defaults);
  const inputRef = useRef<TextInput>(null);
  const [feedback, setFeedback] = useState<{ error?: string; confirmation?: string }>({});
  const { entries, suggestions } = draft;
  const hasPreview = entries.length > 1 || entries.some(entry => entry.tokens.length > 0);

  function changeText(text: string): void {
    draft.setText(text);
    setFeedback({});
  }

  function replaceText({ text, caretIndex }: TextState): void {
    changeText(text);
    draft.setCaretIndex(caretIndex);
    inputRef.current?.focus();
  }

  function appendPrefix(prefix: string): void {
    const text = `${draft.text.trimEnd()} ${prefix}`.trimStart();
    replaceText({ text, caretIndex: text.length });
  }

  function submitDraft(): void {
    const titles = entries.map(entry => entry.title);
    const error = findTitleError(titles);
    if (error) return setFeedback({ error });

    const taskIds = createCards(entries);
    const lastTaskId = taskIds.at(-1);
    if (!lastTaskId) return;
    replaceText({ text: draft.lines.slice(taskIds.length).join('\n'), caretIndex: 0 });
    setFeedback({
      confirmation: taskIds.length > 1 ? `Added ${taskIds.length} cards` : `Added “${titles[0]}”`,
    });
    onCreated?.(lastTaskId);
  }

  function renderDetails(): ReactElement {
    if (suggestions.length > 0) {
      return <SuggestionChips suggestions={suggestions} onAccept={replaceText} />;
    }
    if (hasPreview) return <EntryPreview draft={draft} />;
    return <ComposerHint confirmation={feedback.confirmation} />;
  }

  const toolbar = (
    <ComposerToolbar
      cardCount={entries.length}
      onAppendPrefix={appendPrefix}
      onSubmit={submitDraft}
    />
  );

  return (
    <Sheet visible title="Add a card" subtitle={subtitle} onClose={onClose} footer={toolbar}>
      <EntryField
        ref={inputRef}
        value={draft.text}
        error={draft.limitError ?? feedback.error}
        onChangeText={changeText}
        onSelectionChange={event => draft.setCaretIndex(event.nativeEvent.selection.end)}
        onSubmit={submitDraft}
      />
      <View style={styles.details}>{renderDetails()}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // One row of chips fits without resizing the sheet.
  details: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
});
