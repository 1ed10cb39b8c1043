import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from './createStyles';
import { Text } from './Text';

interface DividerProps {
  label?: string;
}

/** A horizontal line, with an optional label in its middle. */
export function Divider({ label }: DividerProps): ReactElement {
  const styles = useStyles();
  if (!label) return <View style={styles.line} />;
  return (
    <View style={styles.row}>
      <View style={[styles.line, styles.flexibleLine]} />
      <Text variant="caption" color="muted" align="center" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.line, styles.flexibleLine]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { height: 1, backgroundColor: colors.border },
  flexibleLine: { flex: 1 },
  label: { flexShrink: 1 },
}));
