import type { LogEntry } from '@sorrel/contracts';

/** Such an entry is stamped at midnight, so its time of day has no meaning. */
export function isImportedDayTotal({ source, type }: LogEntry): boolean {
  return source === 'health' && (type === 'steps' || type === 'active_energy');
}
