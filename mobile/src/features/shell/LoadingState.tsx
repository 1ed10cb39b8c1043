import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../store/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonList } from '../../ui/SkeletonList';

interface LoadingStateProps {
  rowCount?: number;
}

/** Stands in for data that is not on the device yet: a skeleton, or a notice while offline. */
export function LoadingState({ rowCount }: LoadingStateProps): ReactElement {
  if (useIsOnline()) return <SkeletonList rowCount={rowCount} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="Not on this device yet"
      message="It will load when you are back online."
    />
  );
}
