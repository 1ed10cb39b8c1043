import type { DayRange } from '@tidelane/domain/days';
import { reportRangeSchema } from '@tidelane/domain/reports/periods';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { FormDateField } from '../../ui/FormDateField';

interface RangeSheetProps {
  range: DayRange;
  onChange(range: DayRange): void;
  onClose(): void;
}

/** Edits the first and the last day of a report. Mount it to open it. */
export function RangeSheet({ range, onChange, onClose }: RangeSheetProps): ReactElement {
  const { control, handleSubmit } = useSchemaForm({
    schema: reportRangeSchema,
    defaultValues: range,
  });

  const applyRange = handleSubmit(newRange => {
    onClose();
    onChange(newRange);
  });

  return (
    <Sheet
      visible
      title="Date range"
      onClose={onClose}
      footer={<Button label="Apply" onPress={applyRange} />}
    >
      <FormDateField control={control} name="from" dependentName="to" label="First day" />
      <FormDateField control={control} name="to" label="Last day" />
    </Sheet>
  );
}
