import { formatCount } from '@tidelane/domain/formatCount';
import { LABEL_KINDS } from '@tidelane/domain/labels/labelKinds';
import type { Label, LabelCollection } from '@tidelane/domain/model/label';
import { spacing } from '@tidelane/theme';
import Folder from 'lucide-react-native/icons/folder';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import type { ButtonAction } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { MIN_SEARCHABLE_COUNT, SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { LabelCard } from './LabelCard';
import { selectLabelList, selectTaskCounts } from './labelSelectors';
import { searchLabels } from './searchLabels';

interface LabelListProps {
  collection: LabelCollection;
  /** Both are absent for a user who may not manage labels. */
  createAction?: ButtonAction;
  onEdit?(label: Label): void;
}

const INTRODUCTIONS = {
  labels: { icon: Tag, text: 'Shared by all projects. A task can have several.' },
  categories: {
    icon: Folder,
    text: 'The kinds of work you do. A task can have one.',
  },
};

/** The labels or the categories of the workspace, each with its number of tasks. */
export function LabelList({ collection, createAction, onEdit }: LabelListProps): ReactElement {
  const labels = useDocuments(tables => selectLabelList(tables, collection));
  const taskCounts = useDocuments(tables => selectTaskCounts(tables, collection));
  const [query, setQuery] = useState('');
  const { icon, text } = INTRODUCTIONS[collection];
  const message = createAction ? text : `${text} Only admins can add or change them.`;
  const matches = searchLabels(labels, query);

  if (labels.length === 0) {
    return (
      <EmptyState
        icon={icon}
        title={`No ${collection} yet`}
        message={message}
        action={createAction}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SectionHeader
        title={formatCount(labels.length, LABEL_KINDS[collection].noun, collection)}
        action={createAction}
      />
      {(labels.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField label={`Search ${collection}`} value={query} onChangeText={setQuery} />
      )}
      <Text variant="caption" color="muted">
        {matches.length > 0 ? message : `No ${collection} match. Try another word.`}
      </Text>
    </View>
  );
  return (
    <CardList
      items={matches}
      header={header}
      getKey={label => label.id}
      renderCard={label => (
        <LabelCard
          label={label}
          icon={icon}
          taskCount={taskCounts[label.id] ?? 0}
          onPress={onEdit && (() => onEdit(label))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs, paddingBottom: spacing.md } });
