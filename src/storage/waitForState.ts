import type { StoreApi } from "zustand";

/** Resolves once the state of `store` satisfies `predicate`, or `signal` aborts. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    signal?.addEventListener("abort", checkState);
    checkState();

    function checkState(): void {
      if (!signal?.aborted && !predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
  });
}
