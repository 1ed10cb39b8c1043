import { getFirstName } from '@tidelane/domain/profile/getFirstName';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { useMembership } from '../../store/useWorkspace';
import { createStyles } from '../../ui/createStyles';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { NotificationBell } from '../notifications/NotificationBell';
import { ThemeToggle } from './ThemeToggle';

const MAX_FONT_SCALE = 1.5;

/** The header of the tabs: a greeting that opens the Workspace list, search, the bell and theme. */
export function WorkspaceHeader(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const workspaceName = membership?.workspace_name ?? '';
  return (
    <ScreenHeader
      title={
        <>
          {' '}
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Hi, {getFirstName(membership?.display_name ?? '')}
          </Text>
          <Touchable
            aria-label={`Switch workspace, now ${workspaceName}`}
            onPress={() => navigation.navigate('Workspaces')}
            style={styles.switcher}
          >
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.workspaceName}
            >
              {workspaceName}
            </Text>
            <Icon icon={ChevronDown} size="sm" color="muted" />
          </Touchable>
        </>
      }
      actions={
        <>
          <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
          <NotificationBell />
          <ThemeToggle />
        </>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The target extends up over the greeting.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginTop: -spacing.xl,
    paddingTop: spacing.xl,
  },
  workspaceName: { flexShrink: 1 },
}));
