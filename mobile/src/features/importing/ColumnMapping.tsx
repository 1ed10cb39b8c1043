import type { ColumnRole } from '@tidelane/domain/importing/table/fields';
import { assignRole } from '@tidelane/domain/importing/table/layOutTable';
import type { Table } from '@tidelane/domain/importing/table/Table';
import { Fragment, type ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Select } from '../../ui/Select';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { ColumnMappingRow } from './ColumnMappingRow';
import { DateOrderQuestion } from './DateOrderQuestion';
import type { ReviewProps } from './useImportPreview';

/** Lets the user choose a table's sheet and header, and correct what each column fills. */
export function ColumnMapping(props: ReviewProps): ReactElement {
  const { source, preview, choices, onChange } = props;
  const tables = source.kind === 'tables' ? source.tables : [];
  const { tableIndex = 0, isFirstRowHeader = false } = choices;

  function setRole(index: number, role: ColumnRole): void {
    onChange({ ...choices, rolesByIndex: assignRole(preview.tableColumns, index, role) });
  }

  return (
    <ScreenScrollView>
      <DateOrderQuestion {...props} />
      {tables.length > 1 && (
        <Select
          label="Sheet"
          options={tables.map((table, index) => ({ value: index, label: table.name }))}
          value={tableIndex}
          onChange={index => onChange({ tableIndex: index })}
        />
      )}
      {canChooseHeader(tables[tableIndex]) && (
        <Card padding="rows">
          <SwitchRow
            label="The first row names the columns"
            value={isFirstRowHeader}
            onChange={value => onChange({ ...choices, isFirstRowHeader: value })}
          />
        </Card>
      )}
      <Text color="muted">Choose what each column becomes.</Text>
      <Card padding="rows">
        {preview.tableColumns.map((column, index) => (
          <Fragment key={column.index}>
            {index > 0 && <Divider />}
            <ColumnMappingRow column={column} onChange={role => setRole(column.index, role)} />
          </Fragment>
        ))}
      </Card>
    </ScreenScrollView>
  );
}

function canChooseHeader(table: Table | undefined): boolean {
  return table !== undefined && !table.header && table.rows.length > 1;
}
