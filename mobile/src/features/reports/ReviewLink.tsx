import { formatCount } from '@tidelane/domain/formatCount';
import { REVIEW_THRESHOLD_HOURS } from '@tidelane/domain/time/entryRules';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useFlaggedEntries } from '../time/useLiveEntries';

/** Opens the list of flagged entries, while there are any. */
export function ReviewLink(): ReactElement | null {
  const navigation = useAppNavigation();
  const flaggedCount = useFlaggedEntries().entries.length;
  if (flaggedCount === 0) return null;
  return (
    <Card padding="rows">
      <ListRow
        title={`${formatCount(flaggedCount, 'entry', 'entries')} to review`}
        subtitle={`Longer than ${REVIEW_THRESHOLD_HOURS} hours`}
        leading={<IconTile icon={TriangleAlert} tone="warning" />}
        onPress={() => navigation.navigate('TimeReview')}
      />
    </Card>
  );
}
