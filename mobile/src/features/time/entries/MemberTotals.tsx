import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { formatDuration } from '@tidelane/domain/time/durations';
import { getEntryTime, groupTimes } from '@tidelane/domain/time/loggedTime';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserLookup } from '../../../store/useUserLookup';
import { Avatar } from '../../../ui/Avatar';
import { Text } from '../../../ui/Text';

interface MemberTotalsProps {
  entries: TimeEntry[];
}

/** Each person's share of `entries`, the largest first. */
export function MemberTotals({ entries }: MemberTotalsProps): ReactElement {
  const getUser = useUserLookup();
  const groups = groupTimes(entries.map(getEntryTime), time => time.user_id);
  return (
    <View role="list" aria-label="Totals per person" style={styles.list}>
      {groups.map(({ key, total_sec }) => (
        <View key={key} accessible role="listitem" style={styles.row}>
          <Avatar {...getUser(key)} size={24} />
          <View style={styles.text}>
            <Text numberOfLines={2} style={styles.name}>
              {getUser(key).name}
            </Text>
            <Text variant="bodyStrong">{formatDuration(total_sec)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
