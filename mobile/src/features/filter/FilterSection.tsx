import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ChipRow } from '../../ui/ChipRow';
import { Text } from '../../ui/Text';

interface FilterSectionProps {
  title: string;
  children: ReactNode;
}

/** A titled group of chips in the filter sheet. */
export function FilterSection({ title, children }: FilterSectionProps): ReactElement {
  return (
    <View>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      <ChipRow label={title}>{children}</ChipRow>
    </View>
  );
}
