import type { AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { spacing } from '@tidelane/theme';
import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../store/useToday';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { useContentInsets } from '../../ui/useContentInsets';
import { useLayout } from '../../ui/useLayout';
import { useWeekHoursByMember } from '../time/useWeekHoursByMember';
import { AssigneeSummary } from './AssigneeSummary';
import { InvitePrompt } from './InvitePrompt';
import { sortAssignees, type TeamOrder } from './sortAssignees';
import { TasksUnderWay } from './TasksUnderWay';
import { TeamTotals } from './TeamTotals';
import type { Assignee, Team } from './useTeam';

const TABLET_COLUMN_COUNT = 2;

interface TeamNowProps {
  team: Team;
  header: ReactElement;
  onOpenAssignee(id: AssigneeId): void;
}

/** A card for each person, with their load and what they have under way, and one for Unassigned. */
export function TeamNow({ team, header, onOpenAssignee }: TeamNowProps): ReactElement {
  const contentInsets = useContentInsets('wide');
  const columnCount = useLayout().isTablet ? TABLET_COLUMN_COUNT : 1;
  const weekHoursByMember = useWeekHoursByMember();
  const [order, setOrder] = useState<TeamOrder>('name');
  const assignees = sortAssignees(team.assignees, order, useToday());
  const maxTaskCount = Math.max(
    ...assignees.map(({ member, tasks }) => (member ? tasks.length : 0)),
  );

  function renderCard(assignee: Assignee, index: number): ReactElement {
    return (
      <Card key={index} onPress={() => onOpenAssignee(assignee.id)} style={styles.card}>
        <AssigneeSummary
          assignee={assignee}
          maxTaskCount={maxTaskCount}
          weekHours={weekHoursByMember.get(assignee.id ?? '')}
        />
        <TasksUnderWay assignee={assignee} />
      </Card>
    );
  }

  return (
    <FlashList
      data={chunk(assignees, columnCount)}
      keyExtractor={row => row.map(({ id }) => String(id)).join()}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          <Grid tabletColumnCount={TABLET_COLUMN_COUNT}>{row.map(renderCard)}</Grid>
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          <TeamTotals
            team={team}
            order={order}
            onChangeOrder={setOrder}
            onOpenUnassigned={() => onOpenAssignee(null)}
          />
        </>
      }
      ListFooterComponent={InvitePrompt}
      contentContainerStyle={contentInsets}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  card: { flexGrow: 1, gap: 10, paddingVertical: 14 },
});
