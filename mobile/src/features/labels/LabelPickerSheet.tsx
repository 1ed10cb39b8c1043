import { findNameError } from '@tidelane/domain/labels/labelFields';
import { spacing } from '@tidelane/theme';
import { partition } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { selectLabels } from '../../store/selectors';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { Button } from '../../ui/Button';
import { OptionRow } from '../../ui/OptionRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { suggestColor } from '../../ui/suggestColor';
import { Text } from '../../ui/Text';
import { searchLabels } from './searchLabels';

/** A sheet does not recycle its rows, so further labels are reached by searching. */
const MAX_ROW_COUNT = 50;

interface LabelPickerSheetProps {
  selectedIds: readonly string[];
  onChange(labelId: string, isSelected: boolean): void;
  onClose(): void;
}

/** Selects labels. An admin creates one by typing a new name. Mount it to open it. */
export function LabelPickerSheet({
  selectedIds,
  onChange,
  onClose,
}: LabelPickerSheetProps): ReactElement {
  const { dispatch } = useCommands();
  const labels = useDocuments(selectLabels);
  const canManage = usePermission('manage_labels');
  const [query, setQuery] = useState('');
  // The order is fixed when the sheet opens, so that a row does not move when it is tapped.
  const [initialIds] = useState(selectedIds);
  const matches = partition(searchLabels(labels, query), ({ id }) =>
    initialIds.includes(id),
  ).flat();
  const name = query.trim();
  const canCreate = canManage && name !== '' && !findNameError('labels', labels, name);

  function createLabel(): void {
    const id = createUuid();
    if (!dispatch('label.create', { id, name, color: suggestColor(labels) })) return;
    onChange(id, true);
    setQuery('');
  }

  function getHint(): string | null {
    if (matches.length > MAX_ROW_COUNT)
      return `Search to find ${matches.length - MAX_ROW_COUNT} more.`;
    if (matches.length > 0 || canCreate) return null;
    return canManage
      ? 'Type a name to create the first label.'
      : 'No labels found. Ask an admin to add one.';
  }

  const hint = getHint();
  return (
    <Sheet
      visible
      title="Labels"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SearchField
        label={canManage ? 'Search or create a label' : 'Search labels'}
        autoCapitalize="sentences"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.list}>
        {matches.slice(0, MAX_ROW_COUNT).map(label => (
          <OptionRow
            key={label.id}
            role="checkbox"
            option={{ label: label.name, color: label.color }}
            isSelected={selectedIds.includes(label.id)}
            onPress={() => onChange(label.id, !selectedIds.includes(label.id))}
          />
        ))}
        {hint !== null && (
          <Text color="muted" align="center">
            {hint}
          </Text>
        )}
        {canCreate && (
          <Button
            variant="tinted"
            icon={Plus}
            label={`Create “${name}”`}
            onPress={createLabel}
            style={styles.createButton}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  createButton: { marginHorizontal: spacing.lg },
});
