import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWorkspaceStatus } from '../../store/useWorkspace';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { LoadingState } from '../shell/LoadingState';
import { SearchResultList } from './SearchResultList';
import { useTaskSearch } from './useTaskSearch';

interface SearchResultsProps {
  query: string;
}

/** The tasks that match `query`, or the reason why there are none. */
export const SearchResults = memo(function SearchResults({
  query,
}: SearchResultsProps): ReactElement {
  const { terms, tasks } = useTaskSearch(query);
  const { areTasksLoaded } = useWorkspaceStatus();
  if (tasks.length > 0) {
    return <SearchResultList tasks={tasks} terms={terms} isPartial={!areTasksLoaded} />;
  }

  function renderEmptyState(): ReactElement {
    if (terms.length === 0) {
      return (
        <EmptyState
          icon={Search}
          title="Find any task"
          message="Type a word from its title, its description or one of its labels."
        />
      );
    }
    if (!areTasksLoaded) return <LoadingState />;
    return (
      <EmptyState
        icon={SearchX}
        title="No tasks found"
        message="Try fewer or shorter words. Archived tasks are in each project’s archive."
      />
    );
  }

  // The inner view keeps the message at the top, clear of the keyboard.
  return (
    <ScreenScrollView>
      <View>{renderEmptyState()}</View>
    </ScreenScrollView>
  );
});
