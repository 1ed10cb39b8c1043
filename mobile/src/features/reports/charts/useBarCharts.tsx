import { NO_CLIENT, type ReportFilter } from '@tidelane/domain/reports/reportFilter';
import { narrowSelection } from '@tidelane/domain/reports/reportProtocol';
import type { TimeGroup } from '@tidelane/domain/time/loggedTime';
import Briefcase from 'lucide-react-native/icons/briefcase';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../store/routes';
import { useDocuments } from '../../../store/useDocuments';
import { useUserLookup } from '../../../store/useUserLookup';
import { Avatar } from '../../../ui/Avatar';
import { IconTile } from '../../../ui/IconTile';
import { useHoursFormat } from '../../time/useHoursFormat';
import type { ReportSectionProps } from '../reportProps';
import type { BarChartProps } from './BarChart';
import type { BarRowContent } from './BarRow';
import { describeBillableTime } from './describeBillableTime';

/** Turns a report into the rows of its four bar charts. */
export function useBarCharts({ report, selection }: ReportSectionProps): BarChartProps[] {
  const navigation = useAppNavigation();
  const getUser = useUserLookup();
  const formatHours = useHoursFormat();
  const projectsById = useDocuments(tables => tables.projects);
  const renderAvatar = (userId: string): ReactElement => <Avatar {...getUser(userId)} size={28} />;

  function createTimeRow(
    group: TimeGroup,
    label: string,
    leading: ReactElement,
    filter: Partial<ReportFilter>,
  ): BarRowContent {
    return {
      id: group.key,
      label,
      leading,
      value: group.total_sec,
      emphasizedValue: group.billable_sec,
      valueText: `${formatHours(group.total_sec)} h`,
      description: describeBillableTime(group, formatHours),
      onPress: () =>
        navigation.navigate('ReportDetail', {
          kind: 'entries',
          title: label,
          selection: narrowSelection(selection, filter),
        }),
    };
  }

  const memberRows = report.time_by_member.map(group =>
    createTimeRow(group, getUser(group.key).name, renderAvatar(group.key), {
      member_id: group.key,
    }),
  );
  const projectRows = report.time_by_project.map(group => {
    const project = projectsById.get(group.key);
    const tile = <IconTile icon={SquareKanban} color={project?.color} size="small" />;
    return createTimeRow(group, project?.name ?? 'Project', tile, { project_id: group.key });
  });
  const clientRows = report.time_by_client.map(group => {
    const tile = <IconTile icon={Briefcase} tone="neutral" size="small" />;
    const label = group.key === NO_CLIENT ? 'No client' : group.key;
    return createTimeRow(group, label, tile, { client_name: group.key });
  });
  const completedRows = report.completed_by_member.map(({ user_id, count }): BarRowContent => ({
    id: user_id,
    label: getUser(user_id).name,
    leading: renderAvatar(user_id),
    value: count,
    emphasizedValue: count,
    valueText: String(count),
    description: 'completed',
    onPress: () =>
      navigation.navigate('ReportDetail', {
        kind: 'completedTasks',
        title: `Completed by ${getUser(user_id).name}`,
        selection: narrowSelection(selection, { member_id: user_id }),
      }),
  }));

  return [
    { title: 'Hours per member', rows: memberRows },
    { title: 'Tasks completed per member', rows: completedRows },
    { title: 'Hours per project', rows: projectRows },
    { title: 'Hours per client', rows: clientRows },
  ];
}
