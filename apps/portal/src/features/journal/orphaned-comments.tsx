import { Button } from '@mantine/core';
import { useForceUpdate } from '@mantine/hooks';
import type { JournalEntry } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { Callout } from '../../components/callout';
import { usePatient } from '../patient-detail/use-patient';
import { getUnsentComments } from './unsent-comments';

/** Unsent comments that have no form, because their entry is not among `entries`. */
export function OrphanedComments({ entries }: { entries: JournalEntry[] }): ReactNode {
  const unsentComments = getUnsentComments(usePatient().id);
  const forceUpdate = useForceUpdate();

  function discardComment(entryId: string): void {
    unsentComments.delete(entryId);
    forceUpdate();
  }

  return [...unsentComments]
    .filter(([entryId]) => !entries.some((entry) => entry.id === entryId))
    .map(([entryId, comment]) => (
      <Callout
        key={entryId}
        tone="warning"
        title="This comment wasn’t sent, and its entry is no longer listed"
        action={
          <Button variant="default" onClick={() => discardComment(entryId)}>
            Discard
          </Button>
        }
      >
        {comment.body}
      </Callout>
    ));
}
