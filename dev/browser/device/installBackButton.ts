import { BackHandler } from 'react-native';

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes Escape act as Android's back button, which react-native-web does not implement. */
export function installBackButton(): void {
  const handlers = new Set<BackPressHandler>();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };

  // An open Modal stops `keyup` at the document, so it takes precedence over this listener.
  window.addEventListener('keyup', ({ key, timeStamp }) => {
    if (key !== 'Escape') return;
    for (const handler of [...handlers].reverse()) {
      const isHandled = handler({ type: 'hardwareBackPress', timeStamp });
      if (isHandled) return;
    }
  });
}
