import { listClientNames } from '@tidelane/domain/projects/clients';
import type { ReportSelection } from '@tidelane/domain/reports/reportProtocol';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { selectProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ClientSummarySheet } from './ClientSummarySheet';

interface ClientSummaryLinkProps {
  selection: ReportSelection;
}

/** Opens the status summary, if any project has a client. */
export function ClientSummaryLink({ selection }: ClientSummaryLinkProps): ReactElement | null {
  const clientNames = listClientNames(useDocuments(selectProjects));
  const initialClientName = selection.filter.client_name ?? clientNames[0];
  const [isOpen, setIsOpen] = useState(false);
  if (initialClientName === undefined) return null;
  return (
    <Card padding="rows">
      <ListRow
        title="Status summary"
        subtitle="An update to send to one client"
        leading={<IconTile icon={Send} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ClientSummarySheet
          clientNames={clientNames}
          initialClientName={initialClientName}
          range={selection.range}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
