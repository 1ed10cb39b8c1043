import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { createStyles } from '../../ui/createStyles';
import { Field } from '../../ui/Field';
import { Input } from '../../ui/Input';
import type { TitleDraft } from './useTitleDraft';

interface RenameFieldProps {
  draft: TitleDraft;
  /** Returns whether the title was accepted. */
  onRename(title: string): boolean;
}

/** Edits a row's title in place. It saves on Return, on blur and on unmount. */
export function RenameField({ draft, onRename }: RenameFieldProps): ReactElement {
  const styles = useStyles();
  const saveDraft = (): void => draft.submit(onRename);
  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(() => () => saveLatestDraft(), []);

  return (
    <Field error={draft.error} style={styles.field}>
      <Input
        aria-label="New title"
        autoFocus
        multiline
        scrollEnabled={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        value={draft.text}
        onChangeText={draft.setText}
        onSubmitEditing={saveDraft}
        onBlur={saveDraft}
        style={styles.input}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  field: { flex: 1 },
  input: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.brand,
  },
}));
