import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

type SchemaFormOptions<Input extends FieldValues, Output> = Omit<
  UseFormProps<Input, unknown, Output>,
  'resolver'
> & {
  schema: ZodType<Output, Input>;
};

/** A form validated by `schema` on submit, then on every change. Submits the parsed values. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  ...formOptions
}: SchemaFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ ...formOptions, resolver: zodResolver(schema) });
}
