import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';

import { Callout } from '../../components/callout';

interface ConflictCalloutProps {
  title: string;
  hasUnsavedEdits: boolean;
  onReload: () => void;
  onOverwrite: () => void;
}

export function ConflictCallout({
  title,
  hasUnsavedEdits,
  onReload,
  onOverwrite,
}: ConflictCalloutProps): ReactNode {
  return (
    <Callout
      tone={hasUnsavedEdits ? 'danger' : 'warning'}
      title={title}
      action={
        <Group gap="xs">
          <Button variant="default" onClick={onReload}>
            Reload theirs
          </Button>
          {hasUnsavedEdits && (
            <Button variant="default" onClick={onOverwrite}>
              Overwrite with mine
            </Button>
          )}
        </Group>
      }
    >
      {hasUnsavedEdits
        ? 'Your edits are still here, but aren’t saved. Reloading drops yours, and overwriting drops theirs.'
        : 'Reload to see their changes before you edit.'}
    </Callout>
  );
}
