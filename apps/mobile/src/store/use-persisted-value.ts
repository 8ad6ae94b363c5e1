import { useCallback, useMemo } from 'react';
import type * as z from 'zod';
import { useStore } from 'zustand';

import { usePatientData } from './use-patient-data';

/** Declare it as a module constant. `name` must be unique within the app. */
interface PersistedValueDefinition<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** Used when nothing is stored, or the stored value does not match `schema`. */
  defaultValue: NoInfer<Value>;
}

type SetPersistedValue<Value> = (update: Value | ((value: Value) => Value)) => Promise<void>;

function parseValue<Value>(definition: PersistedValueDefinition<Value>, stored: unknown): Value {
  const result = definition.schema.safeParse(stored);
  return result.success ? result.data : definition.defaultValue;
}

/**
 * A small value of the signed-in patient that stays on this device until she signs out. The setter
 * takes effect at once. When the storage is full, it restores the previous value and rejects.
 */
export function usePersistedValue<Value>(
  definition: PersistedValueDefinition<Value>,
): [Value, SetPersistedValue<Value>] {
  const { values } = usePatientData();
  const storedValue = useStore(values.store, (state) => state[definition.name]);
  const value = useMemo(() => parseValue(definition, storedValue), [definition, storedValue]);

  const setValue = useCallback<SetPersistedValue<Value>>(
    (update) => {
      const currentValue = parseValue(definition, values.store.getState()[definition.name]);
      const nextValue = update instanceof Function ? update(currentValue) : update;
      return values.setValue(definition.name, nextValue);
    },
    [definition, values],
  );
  return [value, setValue];
}
