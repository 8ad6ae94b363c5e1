import * as z from 'zod';

/** Whether the lock is on. Pass it to `usePersistedValue`. */
export const APP_LOCK_SETTING = { name: 'app-lock', schema: z.boolean(), defaultValue: false };
