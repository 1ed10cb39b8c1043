import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField } from './DateField';

interface FormDateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** A field that is validated again whenever this one is. */
  dependentName?: FieldPath<Values>;
  label: string;
}

/** A `DateField` bound to one required field of `useSchemaForm`. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  label,
}: FormDateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <DateField
      label={label}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
