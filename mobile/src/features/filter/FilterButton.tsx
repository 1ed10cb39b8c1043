import { countFilterValues } from '@tidelane/domain/filter/taskFilter';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useBoardFilter } from './boardFilter';
import { FilterSheet } from './FilterSheet';
import { useSavedViews } from './useSavedViews';

interface FilterButtonProps {
  projectId: string;
}

/** The board header's button, with the filter sheet that it opens. */
export function FilterButton({ projectId }: FilterButtonProps): ReactElement {
  const valueCount = countFilterValues(useBoardFilter(projectId));
  // Loaded with the board, so that the sheet opens complete and has the views offline.
  const views = useSavedViews(projectId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={ListFilter}
        label={valueCount > 0 ? `Filter, ${valueCount} active` : 'Filter'}
        badgeCount={valueCount}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FilterSheet projectId={projectId} views={views} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
