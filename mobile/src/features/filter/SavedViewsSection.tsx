import { areFiltersEqual, EMPTY_FILTER } from '@tidelane/domain/filter/taskFilter';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { showErrorToast } from '../../store/useCommands';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { confirmAction } from '../../ui/confirmAction';
import { showToast } from '../../ui/showToast';
import { setBoardFilter, useBoardFilter } from './boardFilter';
import { FilterSection } from './FilterSection';
import type { ParsedView } from './useSavedViews';
import { useViewWriter } from './useViewWriter';

interface SavedViewsSectionProps {
  projectId: string;
  views: ParsedView[];
}

/** The user's saved views as chips. A tap applies one or, after "Edit", deletes it. */
export function SavedViewsSection({ projectId, views }: SavedViewsSectionProps): ReactElement {
  const filter = useBoardFilter(projectId);
  const { isConnected, deleteView } = useViewWriter(projectId);
  const [isEditing, setIsEditing] = useState(false);

  async function confirmDeletion(view: ParsedView): Promise<void> {
    if (!isConnected) return showToast({ message: 'Deleting a view needs a connection.' });
    const isConfirmed = await confirmAction({
      title: `Delete the view “${view.name}”?`,
      message: 'It is removed from all your devices. No cards change.',
      confirmLabel: 'Delete view',
      isDestructive: true,
    });
    if (isConfirmed) await deleteView(view).catch(showErrorToast);
  }

  function renderChip(view: ParsedView): ReactElement {
    if (isEditing) {
      return (
        <Chip key={view.id} label={view.name} isRemovable onPress={() => confirmDeletion(view)} />
      );
    }
    const isApplied = areFiltersEqual(view.filter, filter);
    return (
      <Chip
        key={view.id}
        label={view.name}
        icon={Bookmark}
        isSelected={isApplied}
        onPress={() => setBoardFilter(projectId, isApplied ? EMPTY_FILTER : view.filter)}
      />
    );
  }

  return (
    <FilterSection title="My views">
      {views.map(renderChip)}
      <Button
        label={isEditing ? 'Done' : 'Edit'}
        aria-label={isEditing ? 'Done editing views' : 'Edit views'}
        variant="ghost"
        size="small"
        onPress={() => setIsEditing(!isEditing)}
      />
    </FilterSection>
  );
}
