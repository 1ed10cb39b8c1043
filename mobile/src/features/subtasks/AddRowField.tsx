import { sizes, spacing } from '@tidelane/theme';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Input } from '../../ui/Input';
import { useTitleDraft } from './useTitleDraft';

interface AddRowFieldProps {
  /** The id of the task or subtask that receives the rows. */
  parentId: string;
  label: string;
  autoFocus?: boolean;
  /** Returns whether the row was added. */
  onAdd(title: string): boolean;
}

/** The last line of a list. It keeps the focus after each entry, ready for the next. */
export function AddRowField({ parentId, label, autoFocus, onAdd }: AddRowFieldProps): ReactElement {
  const { text = '', error, setText, submit } = useTitleDraft(`new/${parentId}`);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={Plus} color="brand" />
      </View>
      <Field error={error} style={styles.field}>
        <Input
          aria-label={label}
          placeholder={label}
          autoFocus={autoFocus}
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submit(onAdd)}
        />
      </Field>
      {text.trim() !== '' && (
        <Button
          label="Add"
          variant="tinted"
          size="small"
          onPress={() => submit(onAdd)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  field: { flex: 1 },
  button: { marginHorizontal: spacing.sm },
});
