import { sizes, spacing } from '@tidelane/theme';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../store/useCommands';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Text } from '../../ui/Text';
import type { ImportRun } from './useImportRun';

interface ImportRunStatusProps {
  run: ImportRun;
  taskCountText: string;
}

/** The progress of a running import, or the reason why it stopped. */
export function ImportRunStatus({
  run: { mutation, fraction },
  taskCountText,
}: ImportRunStatusProps): ReactElement {
  const header = (
    <ScreenHeader
      title="Import a project"
      subtitle={mutation.variables?.name}
      onBack={mutation.isError ? mutation.reset : undefined}
    />
  );
  return (
    <Screen header={header}>
      <ScreenScrollView>
        {mutation.isError ? (
          <ErrorState
            title="The import stopped"
            message={`${getErrorMessage(mutation.error)}\nIt will continue where it stopped.`}
            onRetry={() => mutation.mutate(mutation.variables)}
          />
        ) : (
          <EmptyState
            icon={CloudUpload}
            title={`Importing ${taskCountText}`}
            message="Keep Tidelane open. Nobody is notified."
          >
            <View style={styles.progress}>
              <ProgressBar label="Import progress" progress={fraction} />
              <Text variant="captionStrong" color="muted" align="center">
                {Math.floor(fraction * 100)}%
              </Text>
            </View>
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
