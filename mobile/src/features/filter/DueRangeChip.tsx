import type { DueRange } from '@tidelane/domain/filter/taskFilter';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { DueRangeSheet } from './DueRangeSheet';
import { useDueRangeLabel } from './useDueRangeLabel';

interface DueRangeChipProps {
  range: DueRange;
  onChange(range: DueRange): void;
}

/** Shows the filter's custom range of deadlines, and opens its editor. */
export function DueRangeChip({ range, onChange }: DueRangeChipProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const rangeLabel = useDueRangeLabel(range);
  return (
    <>
      <Chip
        role="button"
        label={rangeLabel ?? 'Range…'}
        isSelected={rangeLabel !== null}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DueRangeSheet range={range} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
