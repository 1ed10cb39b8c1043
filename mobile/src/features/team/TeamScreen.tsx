import { spacing } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../store/routes';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { WorkspaceHeader } from '../shell/WorkspaceHeader';
import { ScopeSelect, useScopeOption } from './ScopeSelect';
import { TasksLoadingGate } from './TasksLoadingGate';
import { TeamNow } from './TeamNow';
import { useTeam } from './useTeam';
import { Workload } from './workload/Workload';

const VIEW_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'workload', label: 'Workload' },
] as const;

type TeamView = (typeof VIEW_OPTIONS)[number]['value'];

/** Who is doing what: each person's tasks now, or their load over the coming days. */
export function TeamScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [view, setView] = useState<TeamView>('now');
  const [scopeValue, setScopeValue] = useState<string>();
  const scopeOption = useScopeOption(scopeValue);
  const team = useTeam(scopeOption.scope);

  const header = (
    <View style={styles.header}>
      <SectionHeader
        title="Who is doing what"
        trailing={<ScopeSelect selectedOption={scopeOption} onChange={setScopeValue} />}
      />
      <SegmentedControl<TeamView>
        label="Team view"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
    </View>
  );

  return (
    <Screen header={<WorkspaceHeader />}>
      <TasksLoadingGate>
        {view === 'now' ? (
          <TeamNow
            team={team}
            header={header}
            onOpenAssignee={userId =>
              navigation.navigate('Person', { userId, ...scopeOption.scope })
            }
          />
        ) : (
          <Workload assignees={team.assignees} header={header} />
        )}
      </TasksLoadingGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs, marginTop: -spacing.sm } });
