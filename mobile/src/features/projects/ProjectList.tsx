import { FlashList } from '@shopify/flash-list';
import { isImportUnfinished } from '@tidelane/domain/importing/importProgress';
import type { Project } from '@tidelane/domain/model/project';
import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ButtonAction } from '../../ui/Button';
import { createStyles } from '../../ui/createStyles';
import { Grid } from '../../ui/Grid';
import { SectionHeader } from '../../ui/SectionHeader';
import { useContentInsets } from '../../ui/useContentInsets';
import { useLayout } from '../../ui/useLayout';
import { UnfinishedImportCard } from '../importing/UnfinishedImportCard';
import { DueStats } from './DueStats';
import { ProjectCard } from './ProjectCard';

interface ProjectListProps {
  activeProjects: Project[];
  archivedProjects: Project[];
  createAction: ButtonAction | undefined;
}

type Row = Project[] | 'archiveHeader';

const TABLET_COLUMN_COUNT = 2;

/** The stat tiles, the active projects, and the archived ones behind a toggle. */
export function ProjectList({
  activeProjects,
  archivedProjects,
  createAction,
}: ProjectListProps): ReactElement {
  const styles = useStyles();
  const contentInsets = useContentInsets('wide');
  const columnCount = useLayout().isTablet ? TABLET_COLUMN_COUNT : 1;
  const [isArchiveShown, setIsArchiveShown] = useState(false);

  const rows: Row[] = chunk(activeProjects, columnCount);
  if (archivedProjects.length > 0) rows.push('archiveHeader');
  if (isArchiveShown) rows.push(...chunk(archivedProjects, columnCount));

  return (
    <FlashList
      data={rows}
      keyExtractor={row => (row === 'archiveHeader' ? row : row.map(({ id }) => id).join())}
      getItemType={row => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentInsets}
      ListHeaderComponent={
        <View style={styles.header}>
          <DueStats />
          <SectionHeader title="Projects" action={createAction} style={styles.heading} />
        </View>
      }
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row === 'archiveHeader' ? (
            <SectionHeader
              title="Archived"
              action={{
                label: isArchiveShown ? 'Hide' : `Show ${archivedProjects.length}`,
                onPress: () => setIsArchiveShown(!isArchiveShown),
              }}
            />
          ) : (
            <Grid tabletColumnCount={TABLET_COLUMN_COUNT}>
              {row.map(project =>
                isImportUnfinished(project) ? (
                  <UnfinishedImportCard key={project.id} project={project} />
                ) : (
                  <ProjectCard key={project.id} project={project} />
                ),
              )}
            </Grid>
          )}
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  heading: { alignContent: 'center', minHeight: sizes.touchTarget },
  row: { paddingBottom: spacing.md },
}));
