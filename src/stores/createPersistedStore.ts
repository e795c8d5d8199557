import {create, type StoreApi, type UseBoundStore} from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

type PersistedStoreOptions<State> = {
  name: string;
  /** The format version of the stored state. */
  version: number;
  initialState: State;
};

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Reads the state from `storage`, then writes every change back to it. */
  load: (storage: StateStorage, accountId?: string) => Promise<void>;
  /** Resets the state in memory and leaves the stored state as it is. */
  unload: () => void;
  /** Like `unload`, but also removes the last loaded state from storage. */
  erase: () => void;
  /** Like `setState`, but resolves only when the change is in storage. */
  save: (changes: Partial<State>) => Promise<void>;
};

const DETACHED_STORAGE: StateStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

export const getStorageKey = (name: string, accountId?: string): string =>
  accountId ? `account:${accountId}:${name}` : name;

/** Creates a store of JSON data whose storage is injected later, by `load`. */
export const createPersistedStore = <State extends object>({
  name,
  version,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> => {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version,
      storage: createJSONStorage(() => DETACHED_STORAGE),
      skipHydration: true,
    }),
  );

  let removeStoredState = (): unknown => undefined;

  const unload = (): void => {
    store.persist.setOptions({
      storage: createJSONStorage(() => DETACHED_STORAGE),
    });
    store.setState(initialState, true);
  };

  const erase = (): void => {
    removeStoredState();
    unload();
  };

  const load = async (storage: StateStorage, accountId?: string) => {
    const key = getStorageKey(name, accountId);
    unload();
    removeStoredState = () => storage.removeItem(key);
    store.persist.setOptions({
      name: key,
      storage: createJSONStorage(() => storage),
    });
    await store.persist.rehydrate();
  };

  const save = async (changes: Partial<State>): Promise<void> => {
    await store.setState(changes);
  };

  return Object.assign(store, {load, unload, erase, save});
};
