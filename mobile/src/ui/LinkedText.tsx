import { tokenize } from 'linkifyjs';
import { useMemo, type ReactElement } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import { createStyles } from './createStyles';
import { showToast } from './showToast';
import { Text, type TextProps } from './Text';

interface LinkedTextProps extends TextProps {
  children: string;
}

/** Other schemes, such as `file:` and those of installed apps, stay plain text. */
const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: 'No app can open this link' }));
}

/** Users' text, with its web and email addresses as tappable links. */
export function LinkedText({ children, ...textProps }: LinkedTextProps): ReactElement {
  const styles = useStyles();
  const tokens = useMemo(() => tokenize(children), [children]);
  return (
    <Text {...textProps}>
      {tokens.map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !ALLOWED_SCHEME_PATTERN.test(url)) return token.toString();
        return (
          <NativeText key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
            {token.toString()}
          </NativeText>
        );
      })}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: { color: colors.brand, textDecorationLine: 'underline' },
}));
