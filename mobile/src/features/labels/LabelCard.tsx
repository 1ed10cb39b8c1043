import { formatCount } from '@tidelane/domain/formatCount';
import type { Label } from '@tidelane/domain/model/label';
import { getTint, iconSizes, radii, spacing } from '@tidelane/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useTheme } from '../../ui/useTheme';

interface LabelCardProps {
  label: Label;
  icon: IconComponent;
  taskCount: number;
  onPress?(): void;
}

/** One label or category in its color, with the number of tasks that use it. */
export function LabelCard({
  label,
  icon: Glyph,
  taskCount,
  onPress,
}: LabelCardProps): ReactElement {
  const { scheme } = useTheme();
  const isRow = !useIsLargeText();
  return (
    <Card padding="none" onPress={onPress} style={styles.card}>
      <View style={[styles.tile, { backgroundColor: getTint(label.color, scheme) }]}>
        <Glyph aria-hidden size={iconSizes.md} color={label.color} />
      </View>
      <View style={[styles.text, isRow && styles.row]}>
        <Text variant="bodyStrong" numberOfLines={2} style={isRow && styles.text}>
          {label.name}
        </Text>
        <Text variant="caption" color="muted">
          {taskCount === 0 ? 'No tasks' : formatCount(taskCount, 'task')}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} color="muted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  tile: { padding: spacing.sm, borderRadius: radii.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
