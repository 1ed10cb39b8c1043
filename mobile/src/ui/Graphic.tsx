import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface GraphicProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A drawing in a control that is named by its content. `label` becomes a part of that name. */
export function Graphic({ label, style, children }: GraphicProps): ReactElement {
  return (
    <View role="img" aria-label={label} collapsable={false} style={style}>
      {children}
    </View>
  );
}
