import { spacing } from '@tidelane/theme';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { SectionHeader } from '../../../ui/SectionHeader';

interface RowGroupProps {
  title: string;
  detail?: string;
  /** Each row needs a key. */
  children: ReactElement[];
}

/** A heading above a card of divided rows. */
export function RowGroup({ title, detail, children }: RowGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <SectionHeader title={title} detail={detail} />
      <Card padding="rows">
        {children.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
