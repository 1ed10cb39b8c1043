import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ColorDotProps {
  color: string;
  size?: number;
}

/** A decorative dot in the color of a project, label or category. */
export function ColorDot({ color, size = 8 }: ColorDotProps): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
}
