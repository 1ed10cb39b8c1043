import { formatCount } from '@tidelane/domain/formatCount';
import { formatMoney, type CurrencyTotal } from '@tidelane/domain/plans/money';
import { spacing } from '@tidelane/theme';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../store/useRegion';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';

interface CurrencyTotalsProps {
  totals: CurrencyTotal[];
}

/** A line for each currency, with its total and its number of plans. */
export function CurrencyTotals({ totals }: CurrencyTotalsProps): ReactElement {
  const region = useRegion();
  return (
    <Card style={styles.card}>
      {totals.map(total => (
        <View
          key={total.currency}
          role="group"
          aria-label={`Total in ${total.currency}`}
          style={styles.row}
        >
          <IconTile icon={Wallet} />
          <View style={styles.texts}>
            <Text variant="overline" color="muted">
              Total in {total.currency} · {formatCount(total.count, 'plan')}
            </Text>
            <Text variant="headline" maxFontSizeMultiplier={1.5}>
              {formatMoney(total, region)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
