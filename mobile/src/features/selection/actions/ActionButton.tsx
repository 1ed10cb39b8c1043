import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

interface ActionContentProps {
  icon: IconComponent;
  label: string;
}

interface ActionButtonProps extends ActionContentProps {
  disabled: boolean;
  onPress(): void;
}

/** An icon above its label, for a picker that supplies its own pressable. */
export function ActionContent({ icon, label }: ActionContentProps): ReactElement {
  return (
    <View style={styles.content}>
      <Icon icon={icon} />
      <Text variant="micro" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

/** A button of the selection bar. */
export function ActionButton({
  disabled,
  onPress,
  ...contentProps
}: ActionButtonProps): ReactElement {
  return (
    <Touchable aria-label={contentProps.label} disabled={disabled} onPress={() => onPress()}>
      <ActionContent {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.xs },
});
