import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import type { ScreenProps } from '../../store/routes';
import { setThemePreference, useThemeStore } from '../../store/themeStore';
import { useProfile } from '../../store/useDocuments';
import { useIsConnected } from '../../store/useIsConnected';
import { InlineNotice } from '../../ui/InlineNotice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { AccountCard } from './AccountCard';
import { NotificationToggles } from './NotificationToggles';
import { ProfileCard } from './ProfileCard';
import { PushNotice } from './PushNotice';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

/** The user's profile, notification toggles, theme and account actions. */
export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices().device;
  const profile = useProfile();
  const isConnected = useIsConnected();
  const themePreference = useThemeStore(state => state.preference);

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <ScreenScrollView>
        {!isConnected && (
          <InlineNotice
            tone="neutral"
            icon={CloudOff}
            message="Changing your profile or notifications needs a connection."
          />
        )}
        {profile && <ProfileCard profile={profile} />}

        <SectionHeader title="Notifications" />
        <PushNotice />
        <NotificationToggles />

        <SectionHeader title="Theme" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={setThemePreference}
        />

        <SectionHeader title="Account" />
        <AccountCard />
        <Text variant="caption" color="muted" align="center">
          Tidelane {appVersion}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
