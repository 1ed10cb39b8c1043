import type { ReactElement } from 'react';
import { createStyles } from '../../ui/createStyles';
import { Field } from '../../ui/Field';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';
import type { TaskSectionProps } from '../tasks/taskProps';
import { useTextDraft } from './useTextDraft';

/** The task's title, edited in place. An emptied title returns to the saved one. */
export function TitleField({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const styles = useStyles();
  const { text, error, setText, saveText } = useTextDraft(task, 'title');
  if (isReadOnly) {
    return (
      <Text role="heading" variant="title" selectable style={styles.title}>
        {task.title}
      </Text>
    );
  }
  return (
    <Field error={error}>
      <Input
        aria-label="Title"
        accessibilityHint={error}
        placeholder="Title"
        variant="title"
        multiline
        scrollEnabled={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        onSubmitEditing={saveText}
        value={text}
        onChangeText={typedText => setText(typedText.replace(/[\r\n]+/g, ' '))}
        onBlur={saveText}
        style={styles.title}
      />
    </Field>
  );
}

const useStyles = createStyles(({ typography }) => ({
  title: { paddingTop: 7, paddingBottom: 7, lineHeight: typography.title.lineHeight },
}));
