import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, type AvatarUser } from './Avatar';
import { createStyles } from './createStyles';
import { Text } from './Text';

interface AvatarStackProps {
  users: readonly AvatarUser[];
  size?: number;
  /** Users past this count are shown as "+N". */
  maxCount?: number;
}

/** Overlapping avatars, named for screen readers by the list of their users. */
export function AvatarStack({
  users,
  size = 24,
  maxCount = 3,
}: AvatarStackProps): ReactElement | null {
  const styles = useStyles();
  if (users.length === 0) return null;
  const overflowCount = users.length - maxCount;
  return (
    <View
      accessible
      role="img"
      aria-label={users.map(user => user.name).join(', ')}
      style={styles.stack}
    >
      {users.slice(0, maxCount).map((user, index) => (
        // An index key lets a recycled list row reuse its avatars.
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar userId={user.userId} name={user.name} photoUrl={user.photoUrl} size={size} />
        </View>
      ))}
      {overflowCount > 0 && (
        <Text variant="micro" color="muted" style={styles.overflow}>{`+${overflowCount}`}</Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: { padding: 1.5, borderRadius: radii.pill, backgroundColor: colors.surface },
  overlapping: { marginLeft: -6 },
  overflow: { marginLeft: spacing.xxs },
}));
