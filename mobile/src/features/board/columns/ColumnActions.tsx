import type { Column } from '@tidelane/domain/model/column';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { ColumnMenuButton } from './ColumnMenuButton';

export interface ColumnActionsProps {
  column: Column;
  /** Undefined for a user who may not add cards. */
  onAddCard: (() => void) | undefined;
  onCollapse(): void;
}

/** A column's "+" and menu. With stable callbacks, a change to its cards does not render them. */
export const ColumnActions = memo(function ColumnActions({
  column,
  onAddCard,
  onCollapse,
}: ColumnActionsProps): ReactElement {
  return (
    <>
      {onAddCard && (
        <IconButton
          icon={Plus}
          color="muted"
          label={`Add a card to ${column.name}`}
          onPress={onAddCard}
        />
      )}
      <ColumnMenuButton column={column} onCollapse={onCollapse} />
    </>
  );
});
