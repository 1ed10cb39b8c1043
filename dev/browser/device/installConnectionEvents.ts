/** TypeScript's DOM declarations lack the Network Information API. */
interface NavigatorWithConnection extends Navigator {
  connection?: EventTarget;
}

/** NetInfo listens only to `connection`'s change event, which can precede `navigator.onLine`. */
export function installConnectionEvents(): void {
  const { connection }: NavigatorWithConnection = navigator;
  for (const eventType of ['online', 'offline']) {
    addEventListener(eventType, () => connection?.dispatchEvent(new Event('change')));
  }
}
