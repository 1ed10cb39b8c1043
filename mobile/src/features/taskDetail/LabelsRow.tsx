import { spacing } from '@tidelane/theme';
import { compact } from 'es-toolkit';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import { Pill } from '../../ui/Pill';
import { LabelPickerSheet } from '../labels/LabelPickerSheet';
import { FieldRow } from '../tasks/FieldRow';
import type { TaskSectionProps } from '../tasks/taskProps';
import { useTaskEditor } from './useTaskEditor';

/** The Labels row of the field card. */
export function LabelsRow({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { saveChanges } = useTaskEditor(task);
  const labelsById = useDocuments(tables => tables.labels);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labels = compact(task.label_ids.map(id => labelsById.get(id)));

  function setLabelSelected(labelId: string, isSelected: boolean): void {
    saveChanges(isSelected ? { add_label_ids: [labelId] } : { remove_label_ids: [labelId] });
  }

  return (
    <>
      <FieldRow
        icon={Tag}
        label="Labels"
        value={labels.map(label => label.name).join(', ')}
        onPress={isReadOnly ? undefined : () => setIsSheetOpen(true)}
      >
        {labels.length > 0 && (
          <View style={styles.pills}>
            {labels.map(label => (
              <Pill key={label.id} label={label.name} color={label.color} />
            ))}
          </View>
        )}
      </FieldRow>
      {isSheetOpen && (
        <LabelPickerSheet
          selectedIds={task.label_ids}
          onChange={setLabelSelected}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
