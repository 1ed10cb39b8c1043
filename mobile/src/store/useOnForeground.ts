import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from '../ui/useStableCallback';

/** Calls `callback` each time the app returns to the foreground. */
export function useOnForeground(callback: () => void): void {
  const handleForeground = useStableCallback(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, [handleForeground]);
}
