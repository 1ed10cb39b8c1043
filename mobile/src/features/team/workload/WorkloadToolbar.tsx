import type { PeriodUnit } from '@tidelane/domain/team/workload';
import { spacing } from '@tidelane/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../ui/CardSegment';
import { IconButton } from '../../../ui/IconButton';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { useIsNarrow } from '../../../ui/useIsNarrow';
import { useMaxFontScale } from '../../../ui/useMaxFontScale';
import { GRID_MAX_FONT_SCALE } from './useGridLayout';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
] as const;

export interface WorkloadPage {
  unit: PeriodUnit;
  /** Page 0 starts today. */
  index: number;
}

interface WorkloadToolbarProps {
  title: string;
  page: WorkloadPage;
  onChangePage(page: WorkloadPage): void;
}

/** The top of the workload card: pages through the dates, and switches between days and weeks. */
export function WorkloadToolbar({ title, page, onChangePage }: WorkloadToolbarProps): ReactElement {
  const { unit, index } = page;
  const isNarrow = useIsNarrow();
  const maxFontScale = useMaxFontScale(GRID_MAX_FONT_SCALE);
  return (
    <CardSegment isFirst style={styles.toolbar}>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={`Earlier ${unit}s`}
          size="md"
          disabled={index === 0}
          onPress={() => onChangePage({ unit, index: index - 1 })}
        />
        <Text
          role="heading"
          variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
          align="center"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={`Later ${unit}s`}
          size="md"
          onPress={() => onChangePage({ unit, index: index + 1 })}
        />
      </View>
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={nextUnit => onChangePage({ unit: nextUnit, index: 0 })}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  pager: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.md,
  },
  title: { flexShrink: 1 },
});
