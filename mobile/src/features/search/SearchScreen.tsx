import { LIMITS } from '@tidelane/domain/limits';
import { useDeferredValue, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SearchField } from '../../ui/SearchField';
import { SearchResults } from './SearchResults';

/** Searches the workspace's tasks as the user types. */
export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchField = (
    <SearchField
      label="Search all projects"
      autoFocus
      maxLength={LIMITS.titleLength}
      value={query}
      onChangeText={setQuery}
    />
  );

  return (
    <Screen header={<ScreenHeader title={searchField} onBack={navigation.goBack} />}>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}
