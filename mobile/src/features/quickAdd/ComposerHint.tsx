import { spacing } from '@tidelane/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface ComposerHintProps {
  /** Says what was just added, since the sheet and the keyboard cover the board. */
  confirmation: string | undefined;
}

/** The line below the input: a confirmation, or an example of one-line entry. */
export function ComposerHint({ confirmation }: ComposerHintProps): ReactElement {
  useAnnouncement(confirmation);
  if (!confirmation) {
    return (
      <Text variant="caption" color="muted">
        Try “Send proposal friday @name #label !high”
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      <Icon icon={CircleCheck} size="sm" color="success" />
      <Text variant="captionStrong" color="success" numberOfLines={1} style={styles.text}>
        {confirmation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
