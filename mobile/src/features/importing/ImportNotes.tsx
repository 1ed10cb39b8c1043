import type { ImportNote } from '@tidelane/domain/importing/SourceBoard';
import { spacing } from '@tidelane/theme';
import { groupBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Text } from '../../ui/Text';

interface ImportNotesProps {
  notes: ImportNote[];
}

/** Everything that was not understood, with a card for each row. */
export function ImportNotes({ notes }: ImportNotesProps): ReactElement {
  if (notes.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Everything was understood"
          message="Your tasks are ready to import."
        />
      </ScreenScrollView>
    );
  }
  return (
    <CardList
      items={Object.entries(groupBy(notes, note => note.location))}
      getKey={([location]) => location}
      renderCard={([location, rowNotes]) => (
        // Focusable, so that a hardware keyboard can scroll a list with no control.
        <Card accessible tabIndex={0} style={styles.card}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {location}
          </Text>
          {rowNotes.map((note, index) => (
            <Text key={index} color="muted">
              {note.message}
            </Text>
          ))}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
