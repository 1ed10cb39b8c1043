import { spacing } from '@tidelane/theme';
import { StyleSheet } from 'react-native';
import { BAR_HEIGHT, CHART_PADDING } from './barGeometry';

/** The layout that a row and its dragged copy share. */
export const rowStyles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: CHART_PADDING,
    paddingVertical: 5,
  },
  track: { height: BAR_HEIGHT },
  bar: { position: 'absolute', height: BAR_HEIGHT },
});
