import { useQuery } from '@tanstack/react-query';
import { fetchDeletionPlan, getBlockedMessage } from '@tidelane/domain/account/deletionPlan';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import type { ScreenProps } from '../../store/routes';
import { useIsConnected } from '../../store/useIsConnected';
import { useUserId } from '../../store/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { FormScrollView } from '../../ui/FormScrollView';
import { InlineNotice } from '../../ui/InlineNotice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SkeletonList } from '../../ui/SkeletonList';
import { DeletionForm } from './DeletionForm';
import { DeletionSummary } from './DeletionSummary';

/** Says what deleting the account removes, then asks for a new sign-in, or says what blocks it. */
export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { firestore } = useServices().firebase;
  const userId = useUserId();
  const isConnected = useIsConnected();
  const {
    data: plan,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['deletionPlan'],
    queryFn: () => fetchDeletionPlan(userId, query => fetchAllDocuments(firestore, query)),
    enabled: isConnected,
    gcTime: 0,
  });

  function openWorkspaces(): void {
    navigation.popTo('Workspaces');
  }

  function renderContent(): ReactElement {
    if (!plan && !isConnected) {
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="This needs a connection"
          message="You can delete your account when you are back online."
        />
      );
    }
    if (!plan && isError) return <ErrorState onRetry={() => void refetch()} />;
    if (!plan) return <SkeletonList rowCount={3} />;
    const isBlocked = plan.block.length > 0;
    return (
      <>
        {isBlocked && (
          <InlineNotice
            tone="warning"
            title="Your team needs an admin first"
            message={getBlockedMessage(plan)}
            actions={[{ label: 'Open workspaces', onPress: openWorkspaces }]}
          />
        )}
        <DeletionSummary plan={plan} />
        {!isBlocked && <DeletionForm />}
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Delete account" onBack={navigation.goBack} />}>
      <FormScrollView>{renderContent()}</FormScrollView>
    </Screen>
  );
}
