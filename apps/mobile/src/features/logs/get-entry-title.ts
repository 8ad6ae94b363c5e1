import type { LogEntry } from '@sorrel/contracts';

import { i18n } from '../../i18n';

export function getEntryTitle({ type, values }: LogEntry): string {
  return 'name' in values ? values.name : i18n.t(`logs.types.${type}`);
}
