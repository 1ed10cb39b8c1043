import { spacing } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { LinkedText } from '../../ui/LinkedText';

const COLLAPSED_LINE_COUNT = 8;

/** A longer text exceeds `COLLAPSED_LINE_COUNT` lines even at a tablet's width. */
const MAX_UNCOLLAPSED_LENGTH = 900;

interface DescriptionTextProps {
  text: string;
  /** Called for a tap outside a link. Without it the text can be selected. */
  onPress?(): void;
}

/** A description with tappable links. A long one starts collapsed, to keep the sections in reach. */
export function DescriptionText({ text, onPress }: DescriptionTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <>
      <LinkedText
        accessibilityRole="text"
        selectable={!onPress}
        suppressHighlighting
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        onPress={onPress}
      >
        {text}
      </LinkedText>
      {isLong && (
        <Button
          variant="ghost"
          size="small"
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.md },
});
