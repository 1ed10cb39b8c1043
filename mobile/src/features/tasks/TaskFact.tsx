import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface TaskFactProps {
  icon: IconComponent;
  text: string;
  /** What a screen reader says in place of `text`, since it skips the icon. */
  accessibleName?: string;
  isAlert?: boolean;
}

/** A small icon with a short value, on the bottom line of a card. */
export function TaskFact({
  icon,
  text,
  accessibleName,
  isAlert = false,
}: TaskFactProps): ReactElement {
  const styles = useStyles();
  const color = isAlert ? 'danger' : 'muted';
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size="sm" color={color} />
      <Text
        aria-label={accessibleName}
        variant={isAlert ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
}));
