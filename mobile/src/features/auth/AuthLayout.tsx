import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { createStyles } from '../../ui/createStyles';
import { FormScrollView } from '../../ui/FormScrollView';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** The question before `footerAction`. */
  footerText: string;
  footerAction: ButtonAction;
  children: ReactNode;
}

/** The logo, a heading and one card, shared by the signed-out screens. */
export function AuthLayout({
  title,
  subtitle,
  footerText,
  footerAction,
  children,
}: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <FormScrollView width="narrow" contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Logo />
          <Text variant="heading">Tidelane</Text>
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {subtitle}
          </Text>
        </View>
        <Card style={styles.card}>{children}</Card>
        <View style={styles.footer}>
          <Text variant="caption" color="muted">
            {footerText}
          </Text>
          <Button {...footerAction} variant="ghost" size="small" />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center' },
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  title: { marginTop: spacing.sm },
  card: { gap: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
