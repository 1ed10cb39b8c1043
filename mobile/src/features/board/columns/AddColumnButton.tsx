import type { ColumnFields } from '@tidelane/domain/columns/columnFields';
import type { Column } from '@tidelane/domain/model/column';
import { getNeighborsAt } from '@tidelane/domain/ordering';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useCommands } from '../../../store/useCommands';
import { createStyles } from '../../../ui/createStyles';
import { Text } from '../../../ui/Text';
import { BOARD_PADDING, type ColumnLayout } from '../layout/columnLayout';
import { ColumnFormSheet } from './ColumnFormSheet';
import { getNewColumnIndex } from './getNewColumnIndex';
import { NarrowColumn } from './NarrowColumn';

const NEW_COLUMN: ColumnFields = { name: '', is_done: false, wip_limit: null };

interface AddColumnButtonProps {
  projectId: string;
  columns: readonly Column[];
  layout: ColumnLayout;
  /** The columns' scroll view, which scrolls to the new column. */
  scrollRef: RefObject<ScrollView | null>;
}

/** An admin's button after the last column, with the sheet that it opens. */
export const AddColumnButton = memo(function AddColumnButton({
  projectId,
  columns,
  layout,
  scrollRef,
}: AddColumnButtonProps): ReactElement {
  const styles = useStyles();
  const { dispatch } = useCommands();
  const [isOpen, setIsOpen] = useState(false);

  function createColumn(fields: ColumnFields): void {
    const reference = { project_id: projectId, column_id: createUuid() };
    const index = getNewColumnIndex(columns, fields.is_done);
    if (!dispatch('column.create', { ...fields, ...reference })) return;
    if (index < columns.length) {
      dispatch('column.move', { ...reference, ...getNeighborsAt(columns, index) });
    }
    setIsOpen(false);
    const displacedSpan = layout.spans[index];
    requestAnimationFrame(() => {
      if (displacedSpan) scrollRef.current?.scrollTo({ x: displacedSpan.start - BOARD_PADDING });
      else scrollRef.current?.scrollToEnd();
    });
  }

  return (
    <>
      <NarrowColumn
        icon={Plus}
        label="Add column"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="bodyStrong" color="muted" maxFontSizeMultiplier={1.5}>
          Add column
        </Text>
      </NarrowColumn>
      {isOpen && (
        <ColumnFormSheet
          title="New column"
          submitLabel="Create column"
          initialFields={NEW_COLUMN}
          onSubmit={createColumn}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    top: BOARD_PADDING,
    right: BOARD_PADDING,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
}));
