import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ignoreError } from './ignore-error';
import type { PatientStorage } from './patient-storage';

type ValuesByName = Readonly<Record<string, unknown>>;

/** Small JSON values of one patient that stay on this device. */
export interface PersistedValues {
  store: StoreApi<ValuesByName>;
  /** Updates the store at once. When the write fails, restores the stored value and rejects. */
  setValue: (name: string, value: unknown) => Promise<void>;
}

export async function loadPersistedValues(storage: PatientStorage): Promise<PersistedValues> {
  const storedValues: Record<string, unknown> = {};
  for (const name of (await ignoreError(storage.listNames('values'))) ?? []) {
    storedValues[name] = await ignoreError(storage.readRow('values', name, z.unknown()));
  }
  const store = createStore<ValuesByName>(() => ({ ...storedValues }));

  return {
    store,
    setValue: async (name, value) => {
      store.setState({ [name]: value });
      try {
        await storage.writeRow('values', name, value);
        storedValues[name] = value;
      } catch (error) {
        if (store.getState()[name] === value) store.setState({ [name]: storedValues[name] });
        throw error;
      }
    },
  };
}
