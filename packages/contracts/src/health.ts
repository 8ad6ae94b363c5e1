import * as z from 'zod';

import { LIMITS } from './limits';
import { entryTimeSchema } from './log-entries';
import { dateRangeSchema, nameSchema, timestampSchema } from './primitives';

export const healthTypeSchema = z.enum([
  'steps',
  'active_energy',
  'weight',
  'sleep',
  'water',
  'workouts',
]);
export type HealthType = z.infer<typeof healthTypeSchema>;

const healthStoreTypeSchema = z.enum(['healthkit', 'health_connect']);
export type HealthStoreType = z.infer<typeof healthStoreTypeSchema>;

export const healthConsentInputSchema = z.object({ granted: z.boolean() });
export type HealthConsentInput = z.infer<typeof healthConsentInputSchema>;

export const healthConsentSchema = healthConsentInputSchema.extend({
  type: healthTypeSchema,
  lastSyncAt: timestampSchema.nullable(),
  /** Only the session that last granted a type may import it. */
  isGrantedByThisSession: z.boolean(),
});
export type HealthConsent = z.infer<typeof healthConsentSchema>;

const healthImportEntrySchema = entryTimeSchema.extend({
  externalId: nameSchema,
  // The server validates values per entry, so that one invalid sample does not fail the import.
  values: z.record(z.string(), z.unknown()),
});
export type HealthImportEntry = z.infer<typeof healthImportEntrySchema>;

export const healthImportSchema = dateRangeSchema.safeExtend({
  type: healthTypeSchema,
  healthStoreType: healthStoreTypeSchema,
  entries: z.array(healthImportEntrySchema).max(LIMITS.healthImportEntryCount),
});
export type HealthImport = z.infer<typeof healthImportSchema>;

export const healthImportResultSchema = z.object({
  lastSyncAt: timestampSchema,
  skippedCount: z.int(),
});
export type HealthImportResult = z.infer<typeof healthImportResultSchema>;
