import { QUESTION_LABELS } from '@tidelane/domain/plans/planText';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '../../ui/DateField';
import { FormTextField } from '../../ui/FormTextField';
import { HowMuchFields } from './HowMuchFields';
import type { PlanForm } from './usePlanForm';
import { WhoField } from './WhoField';

const TEXT_PROMPTS = {
  what: 'What will be done?',
  why: 'Why does it matter?',
  where: 'In which place, channel or tool?',
  how: 'How will it be done? List the steps.',
};

/** The seven fields of the plan editor, each with its prompt. */
export function PlanFields({ control }: Pick<PlanForm, 'control'>): ReactElement {
  const { field: when, fieldState: whenState } = useController({ control, name: 'when' });

  function renderTextField(name: keyof typeof TEXT_PROMPTS): ReactElement {
    return (
      <FormTextField
        control={control}
        name={name}
        label={QUESTION_LABELS[name]}
        placeholder={TEXT_PROMPTS[name]}
        multiline
      />
    );
  }

  return (
    <>
      {renderTextField('what')}
      {renderTextField('why')}
      {renderTextField('where')}
      <DateField
        label={QUESTION_LABELS.when}
        placeholder="When must it be done?"
        value={when.value}
        error={whenState.error?.message}
        onChange={when.onChange}
        onClear={() => when.onChange(null)}
      />
      <WhoField control={control} />
      {renderTextField('how')}
      <HowMuchFields control={control} />
    </>
  );
}
