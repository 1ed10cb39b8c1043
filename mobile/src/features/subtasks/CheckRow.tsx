import type { Neighbors } from '@tidelane/domain/ordering';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { Checkbox } from '../../ui/Checkbox';
import type { MenuItem } from '../../ui/MenuSheet';
import { RowMenuButton } from '../tasks/RowMenuButton';
import { RenameField } from './RenameField';
import { ReorderableRow } from './ReorderableRow';
import { RowTitle } from './RowTitle';
import type { RowSlot } from './useReorderableList';
import { useTitleDraft } from './useTitleDraft';

interface CheckRowProps extends RowSlot {
  id: string;
  title: string;
  isDone: boolean;
  isReadOnly: boolean;
  onSetDone(isDone: boolean): void;
  /** Returns whether the title was accepted. */
  onRename(title: string): boolean;
  onMove(neighbors: Neighbors): void;
  onDelete(): void;
  firstMenuItems?: MenuItem[];
  /** Between the title and the menu. */
  trailing?: ReactNode;
  /** Below the row. */
  children?: ReactNode;
}

/** A subtask or a checklist item: tap its title to rename it, and hold it to drag it. */
export function CheckRow(props: CheckRowProps): ReactElement {
  const { id, title, isDone, isReadOnly, list, index, isLast, firstMenuItems = [] } = props;
  const draft = useTitleDraft(`rename/${id}`);
  const isRenaming = draft.text !== undefined && !isReadOnly;
  const startRenaming = (): void => draft.setText(title);
  const moveToIndex = (newIndex: number): void => props.onMove(list.getNeighbors(id, newIndex));

  const menuItems: MenuItem[] = [
    ...firstMenuItems,
    { label: 'Rename', icon: Pencil, onPress: startRenaming },
    {
      label: 'Move up',
      icon: ArrowUp,
      disabled: index === 0,
      onPress: () => moveToIndex(index - 1),
    },
    {
      label: 'Move down',
      icon: ArrowDown,
      disabled: isLast,
      onPress: () => moveToIndex(index + 1),
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: props.onDelete },
  ];

  const line = (
    <>
      <Checkbox
        label={title}
        isLabelHidden
        isChecked={isDone}
        disabled={isReadOnly}
        onChange={props.onSetDone}
      />
      {isRenaming ? (
        <RenameField draft={draft} onRename={text => text === title || props.onRename(text)} />
      ) : (
        <RowTitle title={title} isDone={isDone} onPress={isReadOnly ? undefined : startRenaming} />
      )}
      {props.trailing}
      {!isReadOnly && <RowMenuButton title={title} items={menuItems} />}
    </>
  );

  return (
    <ReorderableRow
      list={list}
      id={id}
      index={index}
      isEnabled={!isReadOnly && !isRenaming}
      onMove={moveToIndex}
      handle={line}
    >
      {props.children}
    </ReorderableRow>
  );
}
