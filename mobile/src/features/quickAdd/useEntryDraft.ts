import { findLimitError, splitEntryLines } from '@tidelane/domain/quickAdd/entryLines';
import { listSuggestions, type Suggestion } from '@tidelane/domain/quickAdd/listSuggestions';
import { parseEntry, type Entry } from '@tidelane/domain/quickAdd/parseEntry';
import type { Token } from '@tidelane/domain/quickAdd/tokens';
import { createVocabulary } from '@tidelane/domain/quickAdd/vocabulary';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { setSavedValue, useSavedValue } from '../../store/savedValues';
import { createTableSelector, selectAssignableMembers, selectLabels } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useToday } from '../../store/useToday';

const savedDraftSchema = z.object({
  text: z.string(),
  /** The keys of the tokens that were turned back into text, by line index. */
  dismissedKeys: z.array(z.array(z.string())),
});

const EMPTY_DRAFT: z.infer<typeof savedDraftSchema> = { text: '', dismissedKeys: [] };

const selectVocabulary = createTableSelector(
  [selectAssignableMembers, selectLabels],
  createVocabulary,
);

export interface EntryDraft {
  text: string;
  lines: string[];
  /** One per line, or none while there is a `limitError`. */
  entries: Entry[];
  limitError: string | undefined;
  suggestions: Suggestion[];
  setText(text: string): void;
  setCaretIndex(caretIndex: number): void;
  dismissToken(lineIndex: number, token: Token): void;
}

/** The composer's text for one column, parsed. It is kept on the device until it is added. */
export function useEntryDraft(columnId: string): EntryDraft {
  const storageKey = `cardDraft/${columnId}`;
  const { text, dismissedKeys } = useSavedValue(storageKey, savedDraftSchema) ?? EMPTY_DRAFT;
  const [caretIndex, setCaretIndex] = useState(text.length);
  const vocabulary = useDocuments(selectVocabulary);
  const today = useToday();

  const lines = useMemo(() => splitEntryLines(text), [text]);
  const limitError = findLimitError(lines);
  const entries = useMemo(() => {
    if (limitError) return [];
    return lines.map((line, index) =>
      parseEntry(line, { vocabulary, today, dismissedKeys: dismissedKeys[index] ?? [] }),
    );
  }, [lines, limitError, vocabulary, today, dismissedKeys]);

  return {
    text,
    lines,
    entries,
    limitError,
    suggestions: listSuggestions({ text, caretIndex }, vocabulary),
    setCaretIndex,
    setText: newText =>
      setSavedValue(storageKey, newText ? { text: newText, dismissedKeys } : undefined),
    dismissToken(lineIndex, token) {
      const keys = lines.map((_, index) => dismissedKeys[index] ?? []);
      keys[lineIndex] = [...(keys[lineIndex] ?? []), token.key];
      setSavedValue(storageKey, { text, dismissedKeys: keys });
    },
  };
}
