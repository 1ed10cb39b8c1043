import { sizes, spacing } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

/** At a font scale of 1. Every row has the same width, so that the values line up. */
const LABEL_WIDTH = 100;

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

/** One row of Task detail's field card: an icon and a label, with the value beside or below them. */
export function FieldRow({
  icon,
  label,
  value,
  placeholder = 'None',
  leading,
  onPress,
  children,
}: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const rowStyle = isStacked ? styles.stackedRow : styles.row;
  const valueText = value || placeholder;
  const content = (
    <>
      <View
        style={[styles.group, !isStacked && [styles.label, { width: LABEL_WIDTH * fontScale }]]}
      >
        <Icon icon={icon} size="sm" color="muted" />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
      <View style={[styles.group, isStacked ? styles.stackedValue : styles.value]}>
        {leading}
        {children || (
          <Text color={value ? 'default' : 'muted'} numberOfLines={2} style={styles.valueText}>
            {valueText}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable aria-label={`${label}: ${valueText}`} onPress={() => onPress()} style={rowStyle}>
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
  stackedRow: { paddingTop: spacing.sm },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { alignSelf: 'flex-start', minHeight: sizes.touchTarget },
  value: { flex: 1 },
  stackedValue: { minHeight: sizes.touchTarget },
  valueText: { flexShrink: 1 },
});
