import {
  dueRangeSchema,
  hasDueRange,
  NO_DUE_RANGE,
  type DueRange,
} from '@tidelane/domain/filter/taskFilter';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { Sheet } from '../../ui/Sheet';
import { useSchemaForm } from '../../ui/useSchemaForm';

const RANGE_FIELDS = [
  { name: 'from', label: 'First day' },
  { name: 'to', label: 'Last day' },
] as const;

interface DueRangeSheetProps {
  range: DueRange;
  onChange(range: DueRange): void;
  onClose(): void;
}

/** Edits a range of deadlines, either end of which may stay open. Mount it to open it. */
export function DueRangeSheet({ range, onChange, onClose }: DueRangeSheetProps): ReactElement {
  const form = useSchemaForm({ schema: dueRangeSchema, defaultValues: range });

  function applyRange(newRange: DueRange): void {
    onClose();
    onChange(newRange);
  }

  const clearAction = { label: 'Clear', onPress: (): void => applyRange(NO_DUE_RANGE) };
  return (
    <Sheet
      visible
      title="Due between"
      onClose={onClose}
      headerAction={hasDueRange(range) ? clearAction : undefined}
      footer={<Button label="Apply" onPress={form.handleSubmit(applyRange)} />}
    >
      {RANGE_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ deps: 'to' }}
          render={({ field, fieldState }) => (
            <DateField
              label={label}
              placeholder="Any day"
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
