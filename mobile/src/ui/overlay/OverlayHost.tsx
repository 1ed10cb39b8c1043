import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayLayer } from './OverlayLayer';
import { useOverlayStore, useTopOverlayId } from './overlayStore';

interface OverlayHostProps {
  children: ReactNode;
}

/** Renders the overlays above the app, which it hides from screen readers while one is open. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const entries = useOverlayStore(state => state.entries);
  const topId = useTopOverlayId();
  return (
    <>
      <View collapsable={false} aria-hidden={topId !== undefined} style={styles.app}>
        {children}
      </View>
      {entries.map(entry => (
        <OverlayLayer key={entry.id} entry={entry} isTop={entry.id === topId} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
