import { radii, spacing, type Tone } from '@tidelane/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from './useTheme';

interface InlineNoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  actions?: readonly ButtonAction[];
  style?: StyleProp<ViewStyle>;
}

const ICONS: Record<Tone, IconComponent> = {
  brand: Info,
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** A tinted message within the content. With the tone `danger` it is announced as an alert. */
export function InlineNotice({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  actions = [],
  style,
}: InlineNoticeProps): ReactElement {
  const { tones } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : 'note'}
      style={[styles.notice, { backgroundColor: tones[tone].background }, style]}
    >
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        {title ? (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'captionStrong'} color={tone}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} variant="secondary" size="small" />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
