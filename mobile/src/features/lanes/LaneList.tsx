import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { ColumnScroll } from '../board/layout/useColumnScroll';
import { useRowMemory } from '../board/layout/useRowMemory';
import type { ListGeometry } from '../drag/useListGeometry';
import { LaneCardRow } from './LaneCardRow';
import { LaneHeader } from './LaneHeader';
import { listLaneRows, type LaneRow } from './laneRows';
import type { LaneBoard } from './useLanes';

interface LaneListProps {
  projectId: string;
  board: LaneBoard;
  scroll: ColumnScroll;
  geometry: ListGeometry<LaneRow>;
  bottomInset: number;
}

/** The lanes as one recycled list. Only the columns near the viewport mount their cards. */
export function LaneList({
  projectId,
  board,
  scroll,
  geometry,
  bottomInset,
}: LaneListProps): ReactElement {
  const { columns, lanes, layout } = board;
  const { scrollOffset, getVisibility } = scroll;
  const rows = useMemo(() => listLaneRows(lanes), [lanes]);
  const rowMemory = useRowMemory(`board/${projectId}/firstLaneRow`, geometry.listRef);
  const contentStyle = useMemo(() => ({ paddingBottom: bottomInset }), [bottomInset]);
  const mountedSpans = layout.spans.filter(span => getVisibility(span) !== 'far');
  const startIndex = mountedSpans[0]?.index ?? 0;
  const endIndex = startIndex + mountedSpans.length;

  const renderRow = useCallback(
    ({ item: { lane, cardIndex } }: { item: LaneRow }) =>
      cardIndex === null ? (
        <LaneHeader lane={lane} width={layout.viewportWidth} scrollOffset={scrollOffset} />
      ) : (
        <LaneCardRow
          lane={lane}
          cardIndex={cardIndex}
          columns={columns}
          spans={layout.spans.slice(startIndex, endIndex)}
        />
      ),
    [columns, endIndex, layout, scrollOffset, startIndex],
  );

  return (
    <FlashList
      {...geometry.listProps}
      {...rowMemory}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      contentContainerStyle={contentStyle}
    />
  );
}

function getRowKey({ lane, cardIndex }: LaneRow): string {
  return `${lane.key}/${cardIndex}`;
}

function getRowType({ cardIndex }: LaneRow): string {
  return cardIndex === null ? 'header' : 'cards';
}
