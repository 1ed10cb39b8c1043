import { useEffect } from 'react';
import { AppState, BackHandler, Dimensions } from 'react-native';
import { setDragActive } from '../../store/dragActivityStore';
import { useAppNavigation } from '../../store/routes';
import type { Drag } from './useDrag';

/** Cancels a drag when the app loses focus, the window changes size or the user goes back. */
export function useDragInterruptions({ isDragging, touchOrigin }: Drag<unknown>): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!isDragging) return;
    const cancelDrag = (): void => touchOrigin.set(null);
    const subscriptions = [
      AppState.addEventListener('change', cancelDrag),
      Dimensions.addEventListener('change', cancelDrag),
      BackHandler.addEventListener('hardwareBackPress', () => {
        cancelDrag();
        return true;
      }),
      { remove: navigation.addListener('blur', cancelDrag) },
    ];
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      setDragActive(false);
    };
  }, [isDragging, navigation, touchOrigin]);
}
