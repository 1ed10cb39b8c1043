import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../ui/Screen';
import { ScreenBannerContext } from '../../ui/ScreenBannerContext';

/** A `Screen` inside another, which already shows the banners and clears the top and the sides. */
export function Pane(screenProps: ComponentProps<typeof Screen>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const insets = useMemo(() => ({ top: 0, left: 0, right: 0, bottom }), [bottom]);
  return (
    <SafeAreaInsetsContext value={insets}>
      <ScreenBannerContext value={null}>
        <Screen {...screenProps} />
      </ScreenBannerContext>
    </SafeAreaInsetsContext>
  );
}
