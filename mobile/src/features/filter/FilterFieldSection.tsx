import { NONE_ID } from '@tidelane/domain/filter/taskFilter';
import { xor } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { Chip } from '../../ui/Chip';
import { MultiSelect } from '../../ui/MultiSelect';
import { AvatarCheckbox } from './AvatarCheckbox';
import type { FilterField } from './filterFields';
import { FilterSection } from './FilterSection';

const MAX_INLINE_OPTION_COUNT = 10;

interface FilterFieldSectionProps {
  field: FilterField;
  values: string[];
  onChange(field: FilterField, values: string[]): void;
  /** Further chips, after the options. */
  children?: ReactNode;
}

/** The first options of a field and the chosen ones as chips, and the rest in a searchable list. */
export const FilterFieldSection = memo(function FilterFieldSection({
  field,
  values,
  onChange,
  children,
}: FilterFieldSectionProps): ReactElement | null {
  const options = field.options.filter(
    ({ value, isHidden }) => !isHidden || values.includes(value),
  );
  const inlineOptions = options.filter(
    ({ value }, index) =>
      index < MAX_INLINE_OPTION_COUNT || value === NONE_ID || values.includes(value),
  );
  const hasOverflow = options.slice(MAX_INLINE_OPTION_COUNT).some(({ value }) => value !== NONE_ID);
  if (options.length === 0) return null;

  return (
    <FilterSection title={field.title}>
      {inlineOptions.map(({ value, label, color, user }) => {
        const controlProps = {
          isSelected: values.includes(value),
          onPress: (): void => onChange(field, xor(values, [value])),
        };
        return user ? (
          <AvatarCheckbox key={value} user={user} {...controlProps} />
        ) : (
          <Chip key={value} label={label} color={color} {...controlProps} />
        );
      })}
      {hasOverflow && (
        <MultiSelect
          label={field.title}
          options={options}
          values={values}
          onChange={newValues => onChange(field, newValues)}
          isSearchable
          renderTrigger={openList => <Chip label="More…" icon={Search} onPress={openList} />}
        />
      )}
      {children}
    </FilterSection>
  );
}, arePropsEqual);

/** Each change of the filter parses it into new arrays, so `values` is compared item by item. */
function arePropsEqual(
  { values, ...props }: FilterFieldSectionProps,
  { values: nextValues, ...nextProps }: FilterFieldSectionProps,
): boolean {
  return shallow(props, nextProps) && shallow(values, nextValues);
}
