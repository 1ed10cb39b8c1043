import { spacing } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end of the line, such as a count or a total. */
  detail?: string | number;
  action?: ButtonAction;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The heading of a section or a card. */
export function SectionHeader({
  title,
  detail,
  action,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
      {trailing}
      {action && <Button {...action} variant="tinted" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
