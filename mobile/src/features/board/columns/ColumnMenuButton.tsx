import type { Column } from '@tidelane/domain/model/column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { ColumnMenu } from './ColumnMenu';
import { DeleteColumnSheet } from './DeleteColumnSheet';
import { EditColumnSheet } from './EditColumnSheet';

interface ColumnMenuButtonProps {
  column: Column;
  onCollapse(): void;
}

/** Opens a column's menu, and the sheets that the menu leads to. */
export function ColumnMenuButton({ column, onCollapse }: ColumnMenuButtonProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={`Options for ${column.name}`}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ColumnMenu
          column={column}
          onCollapse={onCollapse}
          onEdit={() => setOpenSheet('edit')}
          onDelete={() => setOpenSheet('delete')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'edit' && <EditColumnSheet column={column} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteColumnSheet column={column} onClose={closeSheet} />}
    </>
  );
}
