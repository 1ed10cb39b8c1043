import { splitByMatches } from '@tidelane/domain/search/highlights';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Text, type TextProps } from '../../ui/Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  terms: string[];
}

/** Text in which the words that contain a search term are marked. */
export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ fonts, tones }) => ({
  match: {
    fontFamily: fonts.bold,
    color: tones.brand.text,
    backgroundColor: tones.brand.background,
  },
}));
