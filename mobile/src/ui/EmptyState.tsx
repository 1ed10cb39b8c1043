import { sizes, spacing, type Tone } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonAction;
  tone?: Tone;
  /** Below the action, such as a secondary button. */
  children?: ReactNode;
}

/** Explains why a screen or a section has no content, centered in the available space. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  action: { minWidth: 160 },
  text: { width: '100%', maxWidth: sizes.dialogMaxWidth, gap: spacing.xs },
});
