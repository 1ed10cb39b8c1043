import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { formatCount } from '@tidelane/domain/formatCount';
import type { Task } from '@tidelane/domain/model/task';
import { spacing } from '@tidelane/theme';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useContentInsets } from '../../ui/useContentInsets';
import { useOpenTask } from '../tasks/useOpenTask';
import { SearchResultCard } from './SearchResultCard';
import type { TaskSearch } from './useTaskSearch';

/** Each keystroke renders every mounted row again, so few are kept outside the viewport. */
const DRAW_DISTANCE = 120;

interface SearchResultListProps extends TaskSearch {
  /** True while some of the workspace's tasks are not on the device yet. */
  isPartial: boolean;
}

/** The found tasks below their count. It returns to the top when the terms change. */
export function SearchResultList({ tasks, terms, isPartial }: SearchResultListProps): ReactElement {
  const contentInsets = useContentInsets();
  const openTask = useOpenTask();
  const listRef = useRef<FlashListRef<Task>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [terms]);

  const openResult = useCallback(
    (task: Task) => {
      Keyboard.dismiss();
      openTask(task);
    },
    [openTask],
  );

  return (
    <FlashList
      ref={listRef}
      data={tasks}
      keyExtractor={task => task.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <SearchResultCard task={item} terms={terms} onOpen={openResult} />
        </View>
      )}
      ListHeaderComponent={
        <Text aria-live="polite" variant="captionStrong" color="muted" style={styles.row}>
          {`${formatCount(tasks.length, 'task')} found${isPartial ? ' so far' : ''}`}
        </Text>
      }
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={contentInsets}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.sm } });
