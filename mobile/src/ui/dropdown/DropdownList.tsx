import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { IDropdownRef } from 'react-native-element-dropdown';
import Dropdown from 'react-native-element-dropdown/lib/module/components/Dropdown';
import { createStyles } from '../createStyles';
import { OptionRow } from '../OptionRow';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { useHaptics } from '../useHaptics';
import { useLayout } from '../useLayout';
import { DropdownHeader } from './DropdownHeader';
import type { Bounds } from './getListFrame';
import type { OptionListProps, SelectionProps, SelectOption } from './selectProps';
import { useListFrame } from './useListFrame';

interface DropdownListProps<Value> extends OptionListProps<Value>, SelectionProps<Value> {
  triggerBounds: Bounds;
  onClose(): void;
}

/** The themed element-dropdown list, open while mounted. The library's own trigger is hidden. */
export function DropdownList<Value>({
  label,
  options,
  isSearchable = false,
  emptyMessage = 'Nothing to choose from yet',
  renderOption,
  selectedValues,
  isMultiple,
  onChoose,
  triggerBounds,
  onClose,
}: DropdownListProps<Value>): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const frame = useListFrame(triggerBounds);
  const windowWidth = useLayout().width;
  const dropdownRef = useRef<IDropdownRef>(null);
  const [query, setQuery] = useState('');
  // The library writes an index into each item, so it gets copies.
  const items = useMemo(() => options.map(option => ({ ...option })), [options]);

  // The library measures the window only when it opens, so a rotation opens it again.
  useEffect(() => dropdownRef.current?.open(), [windowWidth]);

  function chooseOption(option: SelectOption<Value>): void {
    if (option.disabled) return;
    playHaptic('selection');
    onChoose(option.value);
  }

  return (
    <Dropdown
      activeColor="transparent"
      ref={dropdownRef}
      data={items}
      labelField="label"
      valueField="value"
      onChange={chooseOption}
      onChangeText={setQuery}
      onBlur={onClose}
      closeModalWhenSelectedItem={false}
      mode="auto"
      dropdownPosition="bottom"
      autoScroll={false}
      placeholder=""
      renderRightIcon={() => null}
      style={styles.hiddenTrigger}
      containerStyle={[styles.list, frame]}
      search
      renderInputSearch={search => (
        <DropdownHeader
          label={label}
          closeAction={{ label: isMultiple ? 'Done' : 'Cancel', onPress: onClose }}
          searchField={
            isSearchable && (
              <SearchField value={query} onChangeText={search} style={styles.search} />
            )
          }
        />
      )}
      renderItem={(option: SelectOption<Value>) => (
        <OptionRow
          option={option}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => chooseOption(option)}
        >
          {renderOption?.(option)}
        </OptionRow>
      )}
      flatListProps={{
        role: isMultiple ? 'group' : 'radiogroup',
        accessibilityLabel: label,
        ListEmptyComponent: (
          <Text color="muted" align="center" style={styles.emptyMessage}>
            {query ? 'No matches' : emptyMessage}
          </Text>
        ),
      }}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  // The library opens its list only for a trigger with a width.
  hiddenTrigger: { position: 'absolute', top: 0, width: spacing.sm, height: 0, overflow: 'hidden' },
  list: {
    position: 'absolute',
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
    elevation: 0,
    shadowOpacity: 0,
  },
  search: { marginBottom: spacing.xs },
  emptyMessage: { padding: spacing.lg },
}));
