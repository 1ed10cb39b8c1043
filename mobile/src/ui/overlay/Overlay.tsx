import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { closeOverlay, upsertOverlay } from './overlayStore';

interface OverlayProps {
  /** Called for Android's back button, VoiceOver's escape gesture, and leaving the screen. */
  onClose(): void;
  children: ReactNode;
}

/**
 * While mounted, renders its children in `OverlayHost`, above the whole app. Every mount is a new
 * entry, so reopening never races with an exit animation, as it does with `BottomSheetModal`.
 */
export function Overlay({ onClose, children }: OverlayProps): null {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeOverlay(id);
    };
  }, [id]);

  // A layout effect updates the host in the very next commit, which `SheetInput` relies on.
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    upsertOverlay({ id, isOpen: true, content, onClose });
  }, [id, navigation, route, children, onClose]);

  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return null;
}
