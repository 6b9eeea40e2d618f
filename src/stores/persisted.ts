import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValueStore } from '@/services/key-value-store';

const FORMAT_VERSION = 1;

export interface Restorable {
  /** False until what was remembered has been read back. */
  restored: boolean;
}

export type PersistedStore<T> = UseBoundStore<StoreApi<T & Restorable>> & {
  whenRestored: Promise<void>;
};

/** A zustand store whose `remembered` fields outlive the app, under the key `forelock.<name>`. */
export function persisted<T extends object>(
  name: string,
  remembered: (keyof T)[],
  initialise: StateCreator<T & Restorable, [], [], T>,
): PersistedStore<T> {
  const store = create<T & Restorable>()(
    persist((...api) => ({ ...initialise(...api), restored: false }), {
      name: `forelock.${name}`,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => keyValueStore),
      partialize: (state) => Object.fromEntries(remembered.map((field) => [field, state[field]])),
      skipHydration: true,
    }),
  );

  async function restore(): Promise<void> {
    // The web export draws its pages in Node, where nothing is stored.
    if (typeof window === 'undefined') return;
    await store.persist.rehydrate();
    store.setState((state) => ({ ...state, restored: true }));
  }

  return Object.assign(store, { whenRestored: restore() });
}
