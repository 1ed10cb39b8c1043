import { useRoute } from '@react-navigation/native';
import { formatCount } from '@tidelane/domain/formatCount';
import { isPending } from '@tidelane/sync/outbox/OutboxEntry';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { useOutbox } from '../../store/useOutbox';
import { SyncBannerRow } from './SyncBannerRow';
import { useIsSyncDelayed } from './useIsSyncDelayed';

/** Reports changes that are waiting, refused or unsaved. It renders nothing when all is synced. */
export function SyncBanner(): ReactElement {
  const isDelayed = useIsSyncDelayed();
  const { entries, isSaveFailing } = useOutbox(state => state);
  const pendingCount = entries.filter(isPending).length;
  const errorCount = entries.length - pendingCount;
  const navigation = useAppNavigation();
  const isListOpen = useRoute().name === 'UnsentChanges';
  const openList = isListOpen ? undefined : () => navigation.navigate('UnsentChanges');
  return (
    <>
      {isDelayed && (
        <SyncBannerRow
          tone="warning"
          icon={CloudOff}
          message="Offline – changes will sync"
          detail={pendingCount > 0 ? `${pendingCount} waiting` : undefined}
          onPress={openList}
        />
      )}
      {isDelayed && isSaveFailing && pendingCount > 0 && (
        <SyncBannerRow
          tone="danger"
          icon={CircleAlert}
          message="Storage is full. Keep the app open until your changes sync."
          onPress={openList}
        />
      )}
      {errorCount > 0 && (
        <SyncBannerRow
          tone="danger"
          icon={CircleAlert}
          message={`${formatCount(errorCount, 'change was', 'changes were')} not saved`}
          detail={isListOpen ? undefined : 'Review'}
          onPress={openList}
        />
      )}
    </>
  );
}
