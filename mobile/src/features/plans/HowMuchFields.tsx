import { CURRENCIES } from '@tidelane/domain/plans/currencies';
import { formatMoney } from '@tidelane/domain/plans/money';
import { parseAmount } from '@tidelane/domain/plans/parseAmount';
import { QUESTION_LABELS } from '@tidelane/domain/plans/planText';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Region } from '../../services/DeviceServices';
import { useRegion } from '../../store/useRegion';
import { FormTextField } from '../../ui/FormTextField';
import { Select } from '../../ui/Select';
import type { PlanForm } from './usePlanForm';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

/** Says how `text` was understood, or why it was not. */
function describeAmount(text: string, currency: string, region: Region): string | undefined {
  if (text.trim() === '') return undefined;
  const { amount, error } = parseAmount(text, currency, region.decimalSeparator);
  return error ?? `Understood as ${formatMoney({ amount, currency }, region)}`;
}

/** The amount, with what was understood of it, and its currency. */
export function HowMuchFields({ control }: Pick<PlanForm, 'control'>): ReactElement {
  const region = useRegion();
  const amountText = useWatch({ control, name: 'amount' });
  const { field: currency } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amount' },
  });
  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={QUESTION_LABELS.how_much}
        placeholder="What will it cost?"
        inputMode="decimal"
        hint={describeAmount(amountText, currency.value, region)}
      />
      <Select
        label="Currency"
        isSearchable
        options={CURRENCY_OPTIONS}
        value={currency.value}
        onChange={currency.onChange}
      />
    </>
  );
}
