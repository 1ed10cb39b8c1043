import { usePreventRemove } from '@react-navigation/native';
import { countAnswers } from '@tidelane/domain/plans/planAnswers';
import { getChangedAnswers } from '@tidelane/domain/plans/planForm';
import { spacing } from '@tidelane/theme';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../store/routes';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { Button } from '../../ui/Button';
import { confirmDiscard } from '../../ui/confirmDiscard';
import { FormScrollView } from '../../ui/FormScrollView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PlanFields } from './PlanFields';
import { StartFromTaskNotice } from './StartFromTaskNotice';
import { usePlan } from './usePlan';
import { usePlanForm } from './usePlanForm';

/** Edits the seven answers, and saves only those that changed. */
export function PlanEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'PlanEditor'>): ReactElement {
  const { dispatch } = useCommands();
  const task = useDocuments(tables => tables.tasks.get(params.taskId));
  const { answers: savedAnswers } = usePlan(params);
  const form = usePlanForm(savedAnswers);
  const hasChanges = Object.values(form.formState.dirtyFields).some(Boolean);
  const [isSaved, setIsSaved] = useState(false);

  const savePlan = form.handleSubmit(newAnswers => {
    const answers = getChangedAnswers(savedAnswers, newAnswers);
    const payload = { project_id: params.projectId, task_id: params.taskId, answers };
    if (!hasChanges || dispatch('plan.update', payload)) setIsSaved(true);
  });

  usePreventRemove(hasChanges && !isSaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // Runs after the render in which `usePreventRemove` stops blocking.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const header = (
    <ScreenHeader
      title="Edit 5W2H plan"
      subtitle={task?.title}
      onBack={navigation.goBack}
      actions={<Button label="Save" size="small" onPress={savePlan} style={styles.saveButton} />}
    />
  );
  return (
    <Screen header={header}>
      <FormScrollView>
        {task && countAnswers(savedAnswers) === 0 && (
          <StartFromTaskNotice task={task} form={form} />
        )}
        <PlanFields control={form.control} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ saveButton: { marginRight: spacing.md } });
