import { isDayInRange, isWeekend, listDays } from '@tidelane/domain/days';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../store/useToday';
import { createStyles } from '../../ui/createStyles';
import { getDayCenter, type Axis } from './barGeometry';

interface AxisGuidesProps {
  axis: Axis;
  children: ReactNode;
}

/** Draws the weekends and the line for today behind the rows. */
export function AxisGuides({ axis, children }: AxisGuidesProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { range, dayWidth } = axis;
  const weekendDays = useMemo(() => listDays(range).filter(isWeekend), [range]);
  return (
    <View style={styles.container}>
      {weekendDays.map(day => (
        <View
          key={day}
          style={[
            styles.guide,
            styles.weekend,
            { left: getDayCenter(day, axis) - dayWidth / 2, width: dayWidth },
          ]}
        />
      ))}
      {isDayInRange(today, range) && (
        <View
          testID="today-line"
          style={[styles.guide, styles.today, { left: getDayCenter(today, axis) }]}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  guide: { position: 'absolute', top: 0, bottom: 0, opacity: 0.45, pointerEvents: 'none' },
  weekend: { backgroundColor: colors.surfaceMuted },
  today: { width: 2, marginLeft: -1, backgroundColor: colors.accent },
}));
