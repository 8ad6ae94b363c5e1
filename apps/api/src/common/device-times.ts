import type { Timestamp } from '@sorrel/contracts';
import { isFutureTime } from '@sorrel/domain';

import { createFieldException } from './validation';

/** A record stamped by a fast device clock would win every later conflict. */
export function assertDeviceTime(field: string, timestamp: Timestamp, now: Date): void {
  if (isFutureTime(timestamp, now)) {
    throw createFieldException(field, 'clock_ahead', 'is more than 5 minutes ahead of the server');
  }
}
