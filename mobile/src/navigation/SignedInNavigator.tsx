import { useEffect, type ReactElement } from 'react';
import { useFileCleanup } from '../features/attachments/useFileCleanup';
import { useDeletionCheck } from '../features/auth/useDeletionCheck';
import { useProfileCreation } from '../features/auth/useProfileCreation';
import { LinkHandler } from '../features/links/LinkHandler';
import { usePushNotifications } from '../features/notifications/usePushNotifications';
import { useReadUntilSync } from '../features/notifications/useReadUntilSync';
import { useTimeZoneSync } from '../features/settings/useTimeZoneSync';
import { SyncBanner } from '../features/sync/SyncBanner';
import { useRefusalToasts } from '../features/sync/useRefusalToasts';
import { CorrectionSheet } from '../features/time/entries/CorrectionSheet';
import { RunningTimerBar } from '../features/time/RunningTimerBar';
import { TimerWatcher } from '../features/time/TimerWatcher';
import { useOpenWorkspaceId } from '../store/useWorkspace';
import { resolveConfirmation } from '../ui/confirmAction';
import { ScreenBannerContext } from '../ui/ScreenBannerContext';
import { dismissActionToast } from '../ui/showToast';
import { ACCOUNT_SCREENS, WORKSPACE_SCREENS } from './screens';
import { StackNavigator } from './StackNavigator';

const BANNERS = (
  <>
    <SyncBanner />
    <RunningTimerBar />
  </>
);

/** The screens of a signed-in user. Opening another workspace starts a new navigation history. */
export function SignedInNavigator(): ReactElement {
  const workspaceId = useOpenWorkspaceId();
  useProfileCreation();
  useDeletionCheck();
  useTimeZoneSync();
  useRefusalToasts();
  useFileCleanup();
  usePushNotifications();
  useReadUntilSync();
  // An Undo or a confirmation must not outlive the workspace or session that it would write to.
  useEffect(() => dismissActionToast, [workspaceId]);
  useEffect(() => () => resolveConfirmation(false), [workspaceId]);
  return (
    <ScreenBannerContext value={BANNERS}>
      <StackNavigator key={workspaceId} screens={workspaceId ? WORKSPACE_SCREENS : ACCOUNT_SCREENS}>
        <LinkHandler />
        <TimerWatcher />
        <CorrectionSheet />
      </StackNavigator>
    </ScreenBannerContext>
  );
}
