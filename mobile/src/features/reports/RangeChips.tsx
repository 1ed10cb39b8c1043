import type { DayRange } from '@tidelane/domain/days';
import { listRangePresets } from '@tidelane/domain/reports/periods';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { RangeSheet } from './RangeSheet';

interface RangeChipsProps {
  range: DayRange;
  onChange(range: DayRange): void;
}

/** The report's range: a preset, or any two days. */
export function RangeChips({ range, onChange }: RangeChipsProps): ReactElement {
  const presets = listRangePresets(useToday(), useRegion().firstDayOfWeek);
  const selectedPreset = presets.find(preset => isEqual(preset.range, range));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipRow layout="scroll" role="radiogroup" label="Date range">
        {presets.map(preset => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(preset.range)}
          />
        ))}
        <Chip
          role="radio"
          label="Range…"
          isSelected={!selectedPreset}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <RangeSheet range={range} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
