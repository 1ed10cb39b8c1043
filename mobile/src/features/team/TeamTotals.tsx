import { countOverdue } from '@tidelane/domain/team/load';
import { sizes, spacing } from '@tidelane/theme';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../store/useToday';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { TEAM_ORDER_OPTIONS, type TeamOrder } from './sortAssignees';
import type { Team } from './useTeam';

interface TeamTotalsProps {
  team: Team;
  order: TeamOrder;
  onChangeOrder(order: TeamOrder): void;
  onOpenUnassigned(): void;
}

/** The team's totals, which count a shared task once, and the order of the people below. */
export function TeamTotals({
  team,
  order,
  onChangeOrder,
  onOpenUnassigned,
}: TeamTotalsProps): ReactElement {
  const overdueCount = countOverdue(team.openTasks, useToday());
  const unassignedCount = team.assignees.find(({ id }) => id === null)?.tasks.length ?? 0;
  const separator = useIsNarrow() ? '\n' : ' · ';
  return (
    <View style={styles.row}>
      <Text variant="captionStrong" color="muted" maxFontSizeMultiplier={1.5} style={styles.totals}>
        {`${team.openTasks.length} open in all${separator}${overdueCount} overdue`}
      </Text>
      {unassignedCount > 0 && (
        <Button
          label={`${unassignedCount} unassigned`}
          variant="ghost"
          size="small"
          onPress={onOpenUnassigned}
        />
      )}
      {team.assignees.length > 1 && (
        <Select
          label="Sort people"
          options={TEAM_ORDER_OPTIONS}
          value={order}
          onChange={onChangeOrder}
          renderTrigger={openList => (
            <IconButton
              icon={ArrowDownWideNarrow}
              label="Sort people"
              color={order === 'name' ? 'muted' : 'brand'}
              size="md"
              onPress={openList}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  totals: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
});
