import type { Tone } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { createStyles } from '../../ui/createStyles';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';

interface SyncBannerRowProps {
  tone: Extract<Tone, 'warning' | 'danger'>;
  icon: IconComponent;
  message: string;
  detail?: string;
}

/** One line of the sync banner. It opens the list of unsent changes. */
export function SyncBannerRow({ tone, icon, message, detail }: SyncBannerRowProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('UnsentChanges')}
      style={[styles.row, { backgroundColor: tones[tone].background }]}
    >
      <Icon icon={icon} size="sm" color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </Text>
      {detail !== undefined && (
        <Text variant="captionStrong" color={tone}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
}));
