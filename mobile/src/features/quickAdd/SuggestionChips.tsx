import type { Suggestion, TextState } from '@tidelane/domain/quickAdd/listSuggestions';
import type { ReactElement } from 'react';
import { ChipRow } from '../../ui/ChipRow';
import { TermChip } from './TermChip';

interface SuggestionChipsProps {
  suggestions: Suggestion[];
  onAccept(completion: TextState): void;
}

/** The people, labels or priorities that complete the word being typed. */
export function SuggestionChips({ suggestions, onAccept }: SuggestionChipsProps): ReactElement {
  return (
    <ChipRow layout="scroll" label="Suggestions">
      {suggestions.map(({ term, completion }) => (
        <TermChip key={term.id} term={term} onPress={() => onAccept(completion)} />
      ))}
    </ChipRow>
  );
}
