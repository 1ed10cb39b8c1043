import type { ColumnFields } from '@tidelane/domain/columns/columnFields';
import { getColumnReference } from '@tidelane/domain/columns/requireColumn';
import type { Column } from '@tidelane/domain/model/column';
import { pickBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useCommands } from '../../../store/useCommands';
import { ColumnFormSheet } from './ColumnFormSheet';

interface EditColumnSheetProps {
  column: Column;
  onClose(): void;
}

/** Saves only the fields that the admin changed. Mount it to open it. */
export function EditColumnSheet({ column, onClose }: EditColumnSheetProps): ReactElement {
  const { dispatch } = useCommands();
  const [initialFields] = useState(column);

  function updateColumn(fields: ColumnFields): void {
    const changes = pickBy(fields, (value, name) => value !== initialFields[name]);
    if (dispatch('column.update', { ...getColumnReference(column), ...changes })) onClose();
  }

  return (
    <ColumnFormSheet
      title="Edit column"
      submitLabel="Save"
      initialFields={initialFields}
      onSubmit={updateColumn}
      onClose={onClose}
    />
  );
}
