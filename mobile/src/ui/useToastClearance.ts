import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

export const useBottomBarHeight = create<number>(() => 0);

/** Returns the `onLayout` handler of a bar at the bottom of the window, which toasts stay above. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  useEffect(() => () => useBottomBarHeight.setState(0), []);
  return event => useBottomBarHeight.setState(event.nativeEvent.layout.height);
}
