import type { Invitation, Member } from '@tidelane/domain/model/member';
import { normalizeText } from '@tidelane/domain/normalizeText';
import { spacing } from '@tidelane/theme';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectMembers, sortByName } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useMembership } from '../../store/useWorkspace';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { MIN_SEARCHABLE_COUNT, SearchField } from '../../ui/SearchField';
import { SectionCardList, type CardSection } from '../../ui/SectionCardList';
import { SectionHeader } from '../../ui/SectionHeader';
import { MemberRow } from './MemberRow';
import { RemoveMemberButton } from './RemoveMemberButton';
import { SentInvitationRow } from './SentInvitationRow';

interface MemberListProps {
  invitations?: Invitation[];
  /** Receives the id of a member or an invitation. Without it, the rows are read-only. */
  onSelect?(id: string): void;
}

type Entry = Member | Invitation;

/** The workspace's unanswered invitations and members, and the button that leaves it. */
export function MemberList({ invitations = [], onSelect }: MemberListProps): ReactElement {
  const members = useDocuments(selectMembers);
  const membership = useMembership();
  const [query, setQuery] = useState('');
  const isSearchable = query !== '' || members.length + invitations.length >= MIN_SEARCHABLE_COUNT;

  function renderEntry(entry: Entry): ReactElement {
    const onPress = onSelect && ((): void => onSelect(entry.id));
    return (
      <View style={styles.row}>
        {isMember(entry) ? (
          <MemberRow member={entry} onPress={onPress} />
        ) : (
          <SentInvitationRow invitation={entry} onPress={onPress} />
        )}
      </View>
    );
  }

  return (
    <SectionCardList
      sections={[
        createSection(
          'Invited',
          sortByName(invitations, ({ email }) => email),
          query,
        ),
        createSection('People', members, query),
      ]}
      renderItem={renderEntry}
      header={
        isSearchable ? (
          <SearchField label="Search people" value={query} onChangeText={setQuery} />
        ) : null
      }
      emptyState={
        <EmptyState icon={SearchX} title="Nobody matches" message="Try another name or email." />
      }
      footer={
        membership && members.length > 1 ? (
          <Card padding="rows">
            <RemoveMemberButton member={membership} />
          </Card>
        ) : undefined
      }
    />
  );
}

function isMember(entry: Entry): entry is Member {
  return 'user_id' in entry;
}

/** Keeps the `entries` whose name or email contains `query`. */
function createSection(title: string, entries: Entry[], query: string): CardSection<Entry> {
  const normalizedQuery = normalizeText(query.trim());
  const items = entries.filter(entry => {
    const text = isMember(entry) ? `${entry.display_name} ${entry.email}` : entry.email;
    return normalizeText(text).includes(normalizedQuery);
  });
  return { key: title, header: <SectionHeader title={title} detail={items.length} />, items };
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.md } });
