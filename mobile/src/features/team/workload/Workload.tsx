import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../store/useToday';
import { useContentInsets } from '../../../ui/useContentInsets';
import type { Assignee } from '../useTeam';
import { AssigneeRow } from './AssigneeRow';
import { CellTask } from './CellTask';
import { CellTitle } from './CellTitle';
import { ColumnHeadings } from './ColumnHeadings';
import { useGridLayout } from './useGridLayout';
import { useWorkloadColumns } from './useWorkloadColumns';
import { WorkloadLegend } from './WorkloadLegend';
import { listWorkloadRows, type WorkloadRow } from './workloadRows';
import { WorkloadToolbar, type WorkloadPage } from './WorkloadToolbar';

const STICKY_ROW_INDICES = [0];

/** Rows are short and dense: draw more of them in each layout pass, and fewer outside the viewport. */
const DRAW_PROPS = { drawDistance: 120, overrideProps: { initialDrawBatchSize: 8 } };

interface WorkloadProps {
  assignees: Assignee[];
  header: ReactElement;
}

/** People by the coming days or weeks. A cell expands to the tasks that it counts. */
export function Workload({ assignees, header }: WorkloadProps): ReactElement {
  // Rows pad themselves, because FlashList draws the sticky row outside its content container.
  const { paddingHorizontal, ...verticalInsets } = useContentInsets('wide');
  const { periodCount } = useGridLayout();
  const [page, setPage] = useState<WorkloadPage>({ unit: 'day', index: 0 });
  const [expandedCellKey, setExpandedCellKey] = useState<string | null>(null);
  const { columns, title } = useWorkloadColumns(page.unit, page.index, periodCount);
  const rows = listWorkloadRows(assignees, columns, expandedCellKey, useToday());

  function renderRow(row: WorkloadRow): ReactElement {
    switch (row.kind) {
      case 'headings':
        return <ColumnHeadings columns={columns} />;
      case 'assignee':
        return (
          <AssigneeRow
            assignee={row.assignee}
            columns={columns}
            expandedCellKey={expandedCellKey}
            onExpandCell={setExpandedCellKey}
          />
        );
      case 'cellTitle':
        return (
          <CellTitle
            title={row.title}
            cell={row.cell}
            onCollapse={() => setExpandedCellKey(null)}
          />
        );
      case 'cellTask':
        return <CellTask task={row.task} assigneeId={row.assignee.id} />;
    }
  }

  return (
    <FlashList
      {...DRAW_PROPS}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item }) => <View style={{ paddingHorizontal }}>{renderRow(item)}</View>}
      stickyHeaderIndices={STICKY_ROW_INDICES}
      ListHeaderComponent={
        <>
          {header}
          <WorkloadToolbar title={title} page={page} onChangePage={setPage} />
        </>
      }
      ListHeaderComponentStyle={{ paddingHorizontal }}
      ListFooterComponent={WorkloadLegend}
      ListFooterComponentStyle={{ paddingHorizontal }}
      contentContainerStyle={verticalInsets}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
