import { NONE_ID } from '@tidelane/domain/filter/taskFilter';
import { xor } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { MultiSelect } from '../../ui/MultiSelect';
import { AvatarCheckbox } from './AvatarCheckbox';
import type { FilterField } from './filterFields';
import { FilterSection } from './FilterSection';

const MAX_INLINE_OPTION_COUNT = 10;

interface FilterFieldSectionProps {
  field: FilterField;
  values: string[];
  onChange(values: string[]): void;
  /** Further chips, after the options. */
  children?: ReactNode;
}

/** The first options of a field and the chosen ones as chips, and the rest in a searchable list. */
export function FilterFieldSection({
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
          onPress: (): void => onChange(xor(values, [value])),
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
          onChange={onChange}
          isSearchable
          renderTrigger={openList => <Chip label="More…" icon={Search} onPress={openList} />}
        />
      )}
      {children}
    </FilterSection>
  );
}
