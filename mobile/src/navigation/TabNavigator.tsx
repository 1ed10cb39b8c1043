import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MyWorkScreen } from '../features/myWork/MyWorkScreen';
import { ProjectsScreen } from '../features/projects/ProjectsScreen';
import { MoreScreen } from '../features/shell/MoreScreen';
import { SyncBanner } from '../features/sync/SyncBanner';
import { TeamScreen } from '../features/team/TeamScreen';
import type { TabRoutes } from '../store/routes';
import { BottomInsetContext } from '../ui/BottomInsetContext';
import { ScreenBannerContext } from '../ui/ScreenBannerContext';
import { useLayout } from '../ui/useLayout';
import { TAB_BAR_CLEARANCE, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** The tab bar's raised button shows the running timer, so these screens need no bar for it. */
const BANNERS = <SyncBanner />;

/** The workspace's four tabs: a floating bar on a phone and a side rail on a tablet. */
export function TabNavigator(): ReactElement {
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <ScreenBannerContext value={BANNERS}>
      <BottomInsetContext value={isTablet ? 0 : insets.bottom + TAB_BAR_CLEARANCE}>
        <Tabs.Navigator
          screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
          tabBar={props => <TabBar {...props} isRail={isTablet} />}
          detachInactiveScreens
        >
          <Tabs.Screen name="Projects" component={ProjectsScreen} />
          <Tabs.Screen name="MyWork" component={MyWorkScreen} />
          <Tabs.Screen name="Team" component={TeamScreen} />
          <Tabs.Screen name="More" component={MoreScreen} />
        </Tabs.Navigator>
      </BottomInsetContext>
    </ScreenBannerContext>
  );
}
