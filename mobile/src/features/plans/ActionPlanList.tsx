import type { ActionPlan } from '@tidelane/domain/plans/actionPlan';
import { spacing } from '@tidelane/theme';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { SectionHeader } from '../../ui/SectionHeader';
import { ActionPlanCard } from './ActionPlanCard';
import { CurrencyTotals } from './CurrencyTotals';

/** The totals, then a card for each plan. */
export function ActionPlanList({ rows, totals }: ActionPlan): ReactElement {
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={ClipboardList}
        title="No plans yet"
        message="Open a task and choose 5W2H to write its plan. Plans and their costs add up here."
      />
    );
  }
  return (
    <CardList
      items={rows}
      getKey={row => row.task.id}
      renderCard={row => <ActionPlanCard {...row} />}
      header={
        <View style={styles.header}>
          {totals.length > 0 && <CurrencyTotals totals={totals} />}
          <SectionHeader title="Plans" detail={rows.length} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingBottom: spacing.sm } });
