import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '../../ui/Field';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';
import type { TaskSectionProps } from '../tasks/taskProps';
import { useTextDraft } from './useTextDraft';

/** A longer title is set in a smaller size, so that the fields stay in view. */
const MAX_LARGE_TITLE_LENGTH = 90;

/** The task's title, edited in place. An emptied title returns to the saved one. */
export function TitleField({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { text, error, setText, saveText } = useTextDraft(task, 'title');
  const variant = task.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  if (isReadOnly) {
    return (
      <Text role="heading" variant={variant} selectable style={styles.title}>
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
        variant={variant}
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

const styles = StyleSheet.create({ title: { paddingTop: 6, paddingBottom: 6 } });
