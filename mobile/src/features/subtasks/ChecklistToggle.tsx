import type { ChecklistItem } from '@tidelane/domain/model/subtask';
import { spacing } from '@tidelane/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface ChecklistToggleProps {
  subtaskTitle: string;
  /** Undefined while the items are not loaded. */
  items: ChecklistItem[] | undefined;
  isExpanded: boolean;
  onPress(): void;
}

/** Shows how many of a subtask's items are done, and expands or collapses them. */
export function ChecklistToggle({
  subtaskTitle,
  items,
  isExpanded,
  onPress,
}: ChecklistToggleProps): ReactElement {
  const summary = items && `${items.filter(item => item.done).length} of ${items.length}`;
  return (
    <Touchable
      aria-label={`Checklist of ${subtaskTitle}${summary ? `, ${summary} done` : ''}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    >
      <Text maxFontSizeMultiplier={1.2} variant="caption" color="muted">
        {summary}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size="sm" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
