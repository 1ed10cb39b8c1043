import { formatInstant } from '@tidelane/domain/formatInstant';
import type { Instant } from '@tidelane/domain/model/base';
import { spacing } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';
import { useUserLookup } from '../../store/useUserLookup';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';

interface ActivityRowProps {
  actorId: string;
  time: Instant;
  /** Follows the actor's name. */
  text: string;
  children?: ReactNode;
}

/** One entry of a task's activity. */
export function ActivityRow({ actorId, time, text, children }: ActivityRowProps): ReactElement {
  const actor = useUserLookup()(actorId);
  const today = useToday();
  const { locale } = useRegion();
  return (
    <View role="listitem" style={styles.row}>
      <Avatar {...actor} size={32} />
      <View style={styles.content}>
        <Text>
          <Text variant="bodyStrong">{actor.name}</Text> {text}
        </Text>
        {children}
        <Text variant="caption" color="muted">
          {formatInstant(time, today, locale)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
});
