import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoCheckmarkCircle,
  IoCloudDoneOutline,
  IoCloudOfflineOutline,
  IoCloudUploadOutline,
} from 'react-icons/io5';

import { Pill } from '../../../components/pill';
import { formatCount } from '../../../text-formats';
import { usePatientFirstName } from '../../patient-detail/use-patient';
import { hasUnsavedEdits, type DraftState } from './draft-state';

function SavePill({ state }: { state: DraftState }): ReactNode {
  if (!hasUnsavedEdits(state)) {
    return (
      state.serverDraft.savedAt && (
        <Pill tone="warning" icon={IoCloudDoneOutline}>
          Draft · saved
        </Pill>
      )
    );
  }
  if (state.syncError || state.conflict) {
    return (
      <Pill tone="danger" icon={IoCloudOfflineOutline}>
        Not saved
      </Pill>
    );
  }
  return (
    <Pill tone="warning" icon={IoCloudUploadOutline}>
      Draft · saving
    </Pill>
  );
}

export function DraftStatus({
  state,
  changeCount,
}: {
  state: DraftState;
  changeCount: number;
}): ReactNode {
  const firstName = usePatientFirstName();
  return (
    <>
      <SavePill state={state} />
      {state.published ? (
        <Pill tone="food" icon={IoCheckmarkCircle}>
          Version {state.published.version} is live
        </Pill>
      ) : (
        <Pill tone="warning">Not published</Pill>
      )}
      {changeCount === 0 && !state.published && (
        <Text c="dimmed" size="sm">
          Start with a program, or add items below.
        </Text>
      )}
      {changeCount > 0 && (
        <Text c="dimmed" size="sm" lineClamp={1}>
          {formatCount(changeCount, 'change')} {firstName} can’t see yet
        </Text>
      )}
    </>
  );
}
