import { formatCount } from '@tidelane/domain/formatCount';
import { isPending } from '@tidelane/sync/outbox/OutboxEntry';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useOutbox } from '../../store/useOutbox';
import { SyncBannerRow } from './SyncBannerRow';
import { useIsSyncDelayed } from './useIsSyncDelayed';

/** Reports changes that are waiting, refused or unsaved. It renders nothing when all is synced. */
export function SyncBanner(): ReactElement {
  const isDelayed = useIsSyncDelayed();
  const { entries, isSaveFailing } = useOutbox(state => state);
  const pendingCount = entries.filter(isPending).length;
  const errorCount = entries.length - pendingCount;
  return (
    <>
      {isDelayed && (
        <SyncBannerRow
          tone="warning"
          icon={CloudOff}
          message="Offline – changes will sync"
          detail={pendingCount > 0 ? `${pendingCount} waiting` : undefined}
        />
      )}
      {isDelayed && isSaveFailing && pendingCount > 0 && (
        <SyncBannerRow
          tone="danger"
          icon={CircleAlert}
          message="Storage is full. Keep the app open until your changes sync."
        />
      )}
      {errorCount > 0 && (
        <SyncBannerRow
          tone="danger"
          icon={CircleAlert}
          message={`${formatCount(errorCount, 'change was', 'changes were')} not saved`}
          detail="Review"
        />
      )}
    </>
  );
}
