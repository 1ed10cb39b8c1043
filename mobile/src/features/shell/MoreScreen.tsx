import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { SectionHeader } from '../../ui/SectionHeader';
import { WorkspaceExportRow } from '../exporting/WorkspaceExportRow';
import { WorkspaceHeader } from './WorkspaceHeader';

const WORKSPACE_LINKS = [
  { route: 'Reports', title: 'Reports', subtitle: 'Hours and completed work', icon: ChartColumn },
  {
    route: 'Calendar',
    title: 'Calendar',
    subtitle: 'Deadlines of all projects',
    icon: CalendarDays,
  },
  { route: 'Members', title: 'Members', subtitle: 'People and their roles', icon: Users },
  { route: 'Labels', title: 'Labels and categories', subtitle: 'Names and colors', icon: Tags },
] as const;

const ACCOUNT_LINKS = [
  { route: 'Workspaces', title: 'Workspaces', subtitle: 'Switch, rename or add one', icon: Layers },
  { route: 'Settings', title: 'Settings', subtitle: 'Profile, alerts and theme', icon: Settings },
] as const;

type Link = (typeof WORKSPACE_LINKS | typeof ACCOUNT_LINKS)[number];

/** The destinations that have no tab of their own. */
export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const renderLink = ({ route, icon, ...text }: Link): ReactElement => (
    <ListRow
      key={route}
      {...text}
      leading={<IconTile icon={icon} />}
      onPress={() => navigation.navigate(route)}
    />
  );
  return (
    <Screen header={<WorkspaceHeader />}>
      <ScreenScrollView>
        <SectionHeader title="Workspace" />
        <Card padding="rows">
          {WORKSPACE_LINKS.map(renderLink)}
          <WorkspaceExportRow />
        </Card>
        <SectionHeader title="Account" />
        <Card padding="rows">{ACCOUNT_LINKS.map(renderLink)}</Card>
      </ScreenScrollView>
    </Screen>
  );
}
