import type { Token } from '@tidelane/domain/quickAdd/tokens';
import { compact } from 'es-toolkit';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useDayFormat } from '../../store/useDayFormat';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { TermChip } from './TermChip';

interface TokenChipsProps {
  tokens: Token[];
  onDismiss(token: Token): void;
}

/** What a line sets, as chips. A tap turns a chip back into text. */
export function TokenChips({ tokens, onDismiss }: TokenChipsProps): ReactElement | null {
  const { formatRelativeDay } = useDayFormat();
  if (tokens.length === 0) return null;

  function renderChip(token: Token): ReactElement {
    const chipProps = { isRemovable: true, onPress: () => onDismiss(token) };
    if (token.kind !== 'date') return <TermChip key={token.key} term={token} {...chipProps} />;
    const label = compact([token.start_date, token.due_date]).map(formatRelativeDay).join(' – ');
    return <Chip key={token.key} icon={Calendar} label={label} {...chipProps} />;
  }

  return <ChipRow label="Card details">{tokens.map(renderChip)}</ChipRow>;
}
