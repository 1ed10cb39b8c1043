import { Linking } from 'react-native';

/** Reports the URL that launched the app, then each later one. Returns the unsubscribe function. */
export function listenForUrls(handler: (url: string) => void): () => void {
  void Linking.getInitialURL().then(url => url && handler(url));
  const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
  return () => subscription.remove();
}
