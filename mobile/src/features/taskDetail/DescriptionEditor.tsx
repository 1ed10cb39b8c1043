import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { createStyles } from '../../ui/createStyles';
import { Field } from '../../ui/Field';
import { Input } from '../../ui/Input';
import type { TextDraft } from './useTextDraft';

interface DescriptionEditorProps {
  draft: TextDraft;
  onEditingChange(isEditing: boolean): void;
}

/** The description's input. It saves on "Done" and when it loses the focus. */
export function DescriptionEditor({
  draft,
  onEditingChange,
}: DescriptionEditorProps): ReactElement {
  const styles = useStyles();

  function finishEditing(): void {
    draft.saveText();
    onEditingChange(false);
  }

  return (
    <Card style={styles.card}>
      <Field error={draft.error}>
        <Input
          aria-label="Description"
          accessibilityHint={draft.error}
          placeholder="Add details, notes or links"
          autoFocus
          multiline
          scrollEnabled={false}
          value={draft.text}
          onChangeText={draft.setText}
          onFocus={() => onEditingChange(true)}
          onBlur={finishEditing}
          style={styles.input}
        />
      </Field>
      <Button label="Done" size="small" onPress={finishEditing} style={styles.doneButton} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  card: { paddingBottom: spacing.sm, borderColor: colors.brand },
  input: { minHeight: 64, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  doneButton: { alignSelf: 'flex-end' },
}));
