import { formatCount } from '@tidelane/domain/formatCount';
import type { Project } from '@tidelane/domain/model/project';
import {
  computeProgress,
  getPercentDone,
  isOpen,
  isOverdue,
} from '@tidelane/domain/tasks/progress';
import { uniq } from 'es-toolkit';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../store/routes';
import { selectProjectTasks } from '../../store/selectors';
import { useFocusedDocuments } from '../../store/useFocusedDocuments';
import { useToday } from '../../store/useToday';
import { usePermission, useWorkspace, useWorkspaceStatus } from '../../store/useWorkspace';
import { Card } from '../../ui/Card';
import { createStyles } from '../../ui/createStyles';
import { IconTile } from '../../ui/IconTile';
import { Pill } from '../../ui/Pill';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { MemberAvatars } from '../tasks/MemberAvatars';
import { ProjectMenuButton } from './ProjectMenuButton';

interface ProjectCardProps {
  project: Project;
}

/** A project with its people, progress and overdue count. It opens the board. */
export const ProjectCard = memo(function ProjectCard({ project }: ProjectCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const { areTasksLoaded } = useWorkspaceStatus();
  const canManage = usePermission('manage_projects');
  const today = useToday();
  const tasks = useFocusedDocuments(tables => selectProjectTasks(tables, project.id));
  const progress = computeProgress(tasks);
  const overdueCount = tasks.filter(task => isOverdue(task, today)).length;
  const assigneeIds = uniq(tasks.filter(isOpen).flatMap(task => task.assignee_ids)).sort();

  function openBoard(): void {
    workspace.prioritizeProject(project.id);
    navigation.navigate('Board', { projectId: project.id });
  }

  return (
    <View style={styles.container}>
      <Card onPress={openBoard} style={styles.card}>
        <View style={[styles.row, canManage && styles.besideMenu]}>
          <IconTile icon={SquareKanban} color={project.color} />
          <View style={styles.titles}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {project.name}
            </Text>
            {project.client_name !== null && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {project.client_name}
              </Text>
            )}
          </View>
        </View>
        <ProgressBar
          label={`Progress of ${project.name}`}
          progress={areTasksLoaded ? progress.fraction : 0}
          color={project.color}
        />
        <View style={styles.footer}>
          <Text variant="caption" color="muted" style={styles.summary}>
            {areTasksLoaded ? `${formatCount(progress.totalCount, 'task')} · ` : 'Loading tasks…'}
            {areTasksLoaded && (
              <Text variant="captionStrong" color="muted">
                {getPercentDone(progress)}% done
              </Text>
            )}
          </Text>
          {overdueCount > 0 && !project.archived && (
            <Pill tone="danger" label={`${overdueCount} overdue`} />
          )}
          <MemberAvatars userIds={assigneeIds} />
        </View>
      </Card>
      {canManage && (
        <View style={styles.menu}>
          <ProjectMenuButton project={project} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  besideMenu: { paddingRight: spacing.xxl },
  titles: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: spacing.xl,
  },
  summary: { flexGrow: 1 },
  menu: { position: 'absolute', top: spacing.md, right: spacing.xs },
}));
