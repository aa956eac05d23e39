import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  create,
  type Mutate,
  type StoreApi,
  type UseBoundStore,
} from "zustand";
import {
  createJSONStorage,
  persist,
  type PersistOptions,
} from "zustand/middleware";

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [["zustand/persist", unknown]]>
>;

type StoreOptions<State> = Pick<
  PersistOptions<State, unknown>,
  "name" | "partialize" | "migrate"
> & {
  /** The stored format's version. A change of format increments it and adds a tested `migrate` step. */
  version: number;
};

/** A zustand store that is saved on every change. Await `setState` to wait for the write. */
export function createPersistedStore<State>(
  initialState: State,
  options: StoreOptions<State>,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}

/** Reads the saved state once. Rejects if the read fails, so that nothing overwrites the saved state. */
export async function loadPersistedStore<State>(
  store: PersistedStore<State>,
): Promise<void> {
  if (!store.persist.hasHydrated()) {
    await store.persist.rehydrate();
  }

  if (!store.persist.hasHydrated()) {
    throw new Error(
      `reading persisted store ${store.persist.getOptions().name} failed`,
    );
  }
}

export async function resetPersistedStore<State>(
  store: PersistedStore<State>,
): Promise<void> {
  await store.setState(store.getInitialState(), true);
}
