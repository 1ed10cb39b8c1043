import { LABEL_KINDS } from '@tidelane/domain/labels/labelKinds';
import type { Label, LabelCollection } from '@tidelane/domain/model/label';
import { sizes } from '@tidelane/theme';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../store/routes';
import { usePermission, useWorkspaceStatus } from '../../store/useWorkspace';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LoadingState } from '../shell/LoadingState';
import { LabelFormSheet } from './LabelFormSheet';
import { LabelList } from './LabelList';

const COLLECTION_OPTIONS = [
  { value: 'labels', label: 'Labels' },
  { value: 'categories', label: 'Categories' },
] as const;

/** Lists the workspace's labels and categories. Admins create, edit and delete them. */
export function LabelsScreen({ navigation }: ScreenProps<'Labels'>): ReactElement {
  const { isStructureLoaded, areTasksLoaded } = useWorkspaceStatus();
  const canManage = usePermission('manage_labels');
  const [collection, setCollection] = useState<LabelCollection>('labels');
  const [form, setForm] = useState<{ label?: Label } | null>(null);
  const createAction = {
    label: `New ${LABEL_KINDS[collection].noun}`,
    icon: Plus,
    onPress: () => setForm({}),
  };

  return (
    <Screen
      header={
        <ScreenHeader title="Labels and categories" onBack={navigation.goBack}>
          <SegmentedControl<LabelCollection>
            options={COLLECTION_OPTIONS}
            value={collection}
            onChange={setCollection}
            style={styles.tabs}
          />
        </ScreenHeader>
      }
    >
      {isStructureLoaded && areTasksLoaded ? (
        <LabelList
          key={collection}
          collection={collection}
          createAction={canManage ? createAction : undefined}
          onEdit={canManage ? label => setForm({ label }) : undefined}
        />
      ) : (
        <ScreenScrollView>
          <LoadingState />
        </ScreenScrollView>
      )}
      {form && <LabelFormSheet collection={collection} {...form} onClose={() => setForm(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
});
