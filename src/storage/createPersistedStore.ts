import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  loadState: () => Promise<void>;
  resetState: () => void;
};

/** A change to a stored shape needs a new version and a `migrate` function, or zustand discards the stored state. */
const STORAGE_FORMAT_VERSION = 1;

/** Creates a store kept in AsyncStorage. List it in `shell/storedState.ts`, which loads it before the first screen. */
export function createPersistedStore<State extends object>(name: string, initialState: State): PersistedStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `tolka.${name}`,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  return Object.assign(store, {
    loadState: async () => store.persist.rehydrate(),
    resetState: () => void store.setState(initialState, true),
  });
}
