import { fonts, getAvatarColors } from '@tidelane/theme';
import { memo, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { getInitials } from './getInitials';
import { useTheme } from './useTheme';

export interface AvatarUser {
  userId: string;
  name: string;
  photoUrl?: string | null;
}

interface AvatarProps extends AvatarUser {
  /** The diameter in points. */
  size?: number;
}

/** A user's photo or initials. Decorative: the name must be in a nearby text or label. */
export const Avatar = memo(function Avatar({
  userId,
  name,
  photoUrl,
  size = 40,
}: AvatarProps): ReactElement {
  const { scheme } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  const { background, text } = getAvatarColors(userId, scheme);

  if (photoUrl && photoUrl !== failedUrl) {
    return (
      <Image
        aria-hidden
        source={{ uri: photoUrl }}
        onError={() => setFailedUrl(photoUrl)}
        style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: background }}
      />
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40" style={{ minWidth: size }}>
      <Circle cx={20} cy={20} r={20} fill={background} />
      <SvgText
        x={20}
        y={25.5}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={16}
        fill={text}
      >
        {getInitials(name)}
      </SvgText>
    </Svg>
  );
});
