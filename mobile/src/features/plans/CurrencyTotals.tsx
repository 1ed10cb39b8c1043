import { formatCount } from '@tidelane/domain/formatCount';
import { formatMoney, type CurrencyTotal } from '@tidelane/domain/plans/money';
import { spacing } from '@tidelane/theme';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../store/useRegion';
import { StatTile } from '../../ui/StatTile';

interface CurrencyTotalsProps {
  totals: CurrencyTotal[];
}

/** A tile for each currency. A long amount widens its tile and moves the next to a new line. */
export function CurrencyTotals({ totals }: CurrencyTotalsProps): ReactElement {
  const region = useRegion();
  return (
    <View style={styles.tiles}>
      {totals.map(total => (
        <View key={total.currency} style={styles.tile}>
          <StatTile
            icon={Wallet}
            label={`Total in ${total.currency}`}
            value={formatMoney(total, region)}
            caption={formatCount(total.count, 'plan')}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
