import type { Project } from '@tidelane/domain/model/project';
import { spacing } from '@tidelane/theme';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../store/routes';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useLayout } from '../../ui/useLayout';
import { FilterButton } from '../filter/FilterButton';
import { BoardMenuButton } from './BoardMenuButton';
import { BoardProgress } from './BoardProgress';
import { BOARD_VIEW_OPTIONS, type BoardView } from './boardViews';

interface BoardHeaderProps {
  project: Project;
  view: BoardView;
  onChangeView(view: BoardView): void;
}

/** The project's name, progress, view switch and actions: three rows, or one where they fit. */
export function BoardHeader({ project, view, onChangeView }: BoardHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet } = useLayout();
  const isOneRow = !useIsLargeText() && isTablet;
  const progress = <BoardProgress projectId={project.id} />;
  const viewSwitch = (
    <SegmentedControl
      label="View"
      options={BOARD_VIEW_OPTIONS}
      value={view}
      onChange={onChangeView}
    />
  );

  const actions = (
    <>
      {isOneRow && <View style={styles.inlineProgress}>{progress}</View>}
      {isOneRow && <View style={styles.inlineSwitch}>{viewSwitch}</View>}
      <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      <FilterButton projectId={project.id} />
      <BoardMenuButton project={project} />
    </>
  );

  return (
    <ScreenHeader
      title={project.name}
      subtitle={project.client_name}
      onBack={navigation.goBack}
      actions={actions}
    >
      {!isOneRow && (
        <>
          {progress}
          {viewSwitch}
        </>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  inlineProgress: { width: '20%', marginRight: spacing.lg },
  inlineSwitch: { minWidth: '32%' },
});
