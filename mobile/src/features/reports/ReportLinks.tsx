import { formatCount } from '@tidelane/domain/formatCount';
import { listClientNames } from '@tidelane/domain/projects/clients';
import type { ReportSelection } from '@tidelane/domain/reports/reportProtocol';
import { REVIEW_THRESHOLD_HOURS } from '@tidelane/domain/time/entryRules';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { selectProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useFlaggedEntries } from '../time/useLiveEntries';
import { ClientSummarySheet } from './ClientSummarySheet';

interface ReportLinksProps {
  selection: ReportSelection;
}

/** Opens the review list and the status summary, where there is something for them to show. */
export function ReportLinks({ selection }: ReportLinksProps): ReactElement {
  const navigation = useAppNavigation();
  const flaggedCount = useFlaggedEntries().entries.length;
  const clientNames = listClientNames(useDocuments(selectProjects));
  const initialClientName = selection.filter.client_name ?? clientNames[0];
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  return (
    <>
      <Grid>
        {flaggedCount > 0 && (
          <Card padding="rows">
            <ListRow
              title={`${formatCount(flaggedCount, 'entry', 'entries')} to review`}
              subtitle={`Longer than ${REVIEW_THRESHOLD_HOURS} hours`}
              leading={<IconTile icon={TriangleAlert} tone="warning" />}
              onPress={() => navigation.navigate('TimeReview')}
            />
          </Card>
        )}
        {initialClientName !== undefined && (
          <Card padding="rows">
            <ListRow
              title="Status summary"
              subtitle="An update to send to one client"
              leading={<IconTile icon={Send} />}
              onPress={() => setIsSummaryOpen(true)}
            />
          </Card>
        )}
      </Grid>
      {isSummaryOpen && initialClientName !== undefined && (
        <ClientSummarySheet
          clientNames={clientNames}
          initialClientName={initialClientName}
          range={selection.range}
          onClose={() => setIsSummaryOpen(false)}
        />
      )}
    </>
  );
}
