import type { StoreApi } from 'zustand/vanilla';

/** Resolves once the state of `store` satisfies `predicate`. Rejects after `timeoutMs`. */
export async function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number,
): Promise<void> {
  if (predicate(store.getState())) return;
  await new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`The store did not reach the expected state within ${timeoutMs} ms`));
    }, timeoutMs);
    const unsubscribe = store.subscribe(state => {
      if (!predicate(state)) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    });
  });
}
