import { logoColors } from '@tidelane/theme';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

interface LogoProps {
  size?: number;
}

/** The Tidelane mark: three board columns on a teal rounded square. */
export function Logo({ size = 64 }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={20} fill={logoColors.background} />
      <Rect x={14} y={16} width={9} height={22} rx={4.5} fill={logoColors.bar} />
      <Rect x={27.5} y={16} width={9} height={32} rx={4.5} fill={logoColors.bar} />
      <Rect x={41} y={16} width={9} height={15} rx={4.5} fill={logoColors.accentBar} />
    </Svg>
  );
}
