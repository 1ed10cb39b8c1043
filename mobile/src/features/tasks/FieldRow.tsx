import { sizes, spacing } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface FieldRowProps {
  icon: IconComponent;
  label: string;
  /** The value as text. A pressable row has the accessible name "<label>: <value>". */
  value?: string | null;
  /** Replaces an empty value. */
  placeholder?: string;
  /** Before the value, such as a color dot or avatars. */
  leading?: ReactNode;
  /** Without it the row is not a control. */
  onPress?(): void;
  /** Replaces the text of the value. */
  children?: ReactNode;
}

/** One row of Task detail's field card: an icon and a label, then the value. */
export function FieldRow({
  icon,
  label,
  value,
  placeholder = 'None',
  leading,
  onPress,
  children,
}: FieldRowProps): ReactElement {
  const valueText = value || placeholder;
  const content = (
    <>
      <View style={styles.label}>
        <Icon icon={icon} size="sm" color="muted" />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
      <View style={styles.value}>
        {leading}
        {children || (
          <Text color={value ? 'default' : 'muted'} numberOfLines={2} style={styles.valueText}>
            {valueText}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={`${label}: ${valueText}`} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minWidth: 100,
    minHeight: sizes.touchTarget,
  },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  valueText: { flexShrink: 1 },
});
