import type { Scale } from '@tidelane/domain/scheduling/periods';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

interface PeriodButtonsProps {
  scale: Scale;
  /** Hides the Today button. */
  isAtToday: boolean;
  onShowToday(): void;
  onStep(periodCount: number): void;
}

/** The buttons that lead to today, and to the previous and the next week or month. */
export function PeriodButtons({
  scale,
  isAtToday,
  onShowToday,
  onStep,
}: PeriodButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {!isAtToday && <Button label="Today" variant="ghost" size="small" onPress={onShowToday} />}
      <IconButton icon={ChevronLeft} label={`Previous ${scale}`} onPress={() => onStep(-1)} />
      <IconButton icon={ChevronRight} label={`Next ${scale}`} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginLeft: 'auto' } });
