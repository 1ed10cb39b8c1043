import type { Member } from '@tidelane/domain/model/member';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { getAvatarUser } from '../tasks/getAvatarUser';

interface MentionSuggestionsProps {
  members: Member[];
  onChoose(member: Member): void;
}

/** One scrolling line of people to mention, which fits between the caret and the keyboard. */
export function MentionSuggestions({ members, onChoose }: MentionSuggestionsProps): ReactElement {
  return (
    <View style={styles.container}>
      <ChipRow layout="scroll" label="People to mention">
        {members.map(member => (
          <Chip
            key={member.id}
            label={member.display_name}
            leading={<Avatar {...getAvatarUser(member)} size={22} />}
            onPress={() => onChoose(member)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg } });
