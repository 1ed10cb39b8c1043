import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../store/useCommands';
import { useIsOnline } from '../../store/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { SkeletonList } from '../../ui/SkeletonList';

interface RequestStateProps {
  request: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
}

/** Stands in for a report query that has no data: offline, failed or loading. */
export function RequestState({ request }: RequestStateProps): ReactElement {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title="Reports need a connection"
        message="This will load when you are back online."
      />
    );
  }
  if (request.error && !request.isFetching) {
    return (
      <ErrorState
        title="Could not load the report"
        message={getErrorMessage(request.error)}
        onRetry={() => request.refetch()}
      />
    );
  }
  return <SkeletonList />;
}
