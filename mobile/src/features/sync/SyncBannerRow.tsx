import type { Tone } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  onPress?(): void;
}

/** One line of the sync banner. It is a button only with `onPress`. */
export function SyncBannerRow({
  tone,
  icon,
  message,
  detail,
  onPress,
}: SyncBannerRowProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const rowStyle = [styles.row, { backgroundColor: tones[tone].background }];
  const content = (
    <>
      <Icon icon={icon} size="sm" color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </Text>
      {detail !== undefined && (
        <Text variant="captionStrong" color={tone}>
          {detail}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-live="polite" onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={rowStyle}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
}));
