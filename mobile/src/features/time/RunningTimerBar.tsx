import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDocuments } from '../../store/useDocuments';
import { Button } from '../../ui/Button';
import { createStyles } from '../../ui/createStyles';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { TimerSheet } from './myTime/TimerSheet';
import { TimerClock } from './TimerClock';
import { selectRunningTimer } from './timerSelectors';
import { TimerTitle } from './TimerTitle';
import { useTimerActions } from './useTimerActions';

/** The user's running timer, below the header of a screen that has no tab bar. */
export function RunningTimerBar(): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const timer = useDocuments(selectRunningTimer);
  const { stopTimer } = useTimerActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {timer && (
        <View
          role="group"
          aria-label="Running timer"
          style={[styles.bar, { paddingLeft: left, paddingRight: right }]}
        >
          <Touchable
            accessibilityHint="Opens My time"
            onPress={() => setIsSheetOpen(true)}
            style={styles.summary}
          >
            <Icon icon={Timer} size="sm" color="brand" />
            <TimerClock startedAt={timer.started_at} variant="bodyStrong" color="brand" />
            <TimerTitle
              timer={timer}
              variant="captionStrong"
              numberOfLines={1}
              style={styles.title}
            />
          </Touchable>
          <Button
            icon={Square}
            label="Stop"
            aria-label="Stop the running timer"
            variant="ghost"
            size="small"
            onPress={stopTimer}
            style={styles.stopButton}
          />
        </View>
      )}
      {isSheetOpen && <TimerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.brandTint },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  stopButton: { marginHorizontal: spacing.sm },
}));
