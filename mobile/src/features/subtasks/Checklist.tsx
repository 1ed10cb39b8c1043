import type { ChecklistItem, Subtask } from '@tidelane/domain/model/subtask';
import { comparePositions } from '@tidelane/domain/ordering';
import { spacing } from '@tidelane/theme';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddRowField } from './AddRowField';
import { ChecklistItemRow } from './ChecklistItemRow';
import { useReorderableList } from './useReorderableList';

export interface ChecklistProps {
  subtask: Subtask;
  items: ChecklistItem[];
  isReadOnly: boolean;
  /** Each increase focuses the field for a new item. */
  focusRequestCount: number;
  /** Returns whether the item was added. */
  onAddItem(text: string): boolean;
}

/** A subtask's items, indented, and the field that adds one. */
export function Checklist({
  subtask,
  items,
  isReadOnly,
  focusRequestCount,
  onAddItem,
}: ChecklistProps): ReactElement {
  const sortedItems = useMemo(() => [...items].sort(comparePositions), [items]);
  const list = useReorderableList(sortedItems);

  return (
    <View role="group" aria-label={`Checklist of ${subtask.title}`} style={styles.checklist}>
      {sortedItems.map((item, index) => (
        <ChecklistItemRow
          key={item.id}
          item={item}
          isReadOnly={isReadOnly}
          list={list}
          index={index}
          isLast={index === sortedItems.length - 1}
        />
      ))}
      {!isReadOnly && (
        <AddRowField
          key={focusRequestCount}
          parentId={subtask.id}
          label="Add an item"
          autoFocus={focusRequestCount > 0}
          onAdd={onAddItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ checklist: { marginLeft: spacing.xxl } });
