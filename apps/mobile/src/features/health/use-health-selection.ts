import { healthTypeSchema, type HealthType } from '@sorrel/contracts';
import { useState } from 'react';

import { useHealthActions, useProfile } from '../../store';
import { isSharedFromThisDevice } from '../../sync/health/health-consents';

interface HealthSelection {
  hasUnsavedChanges: boolean;
  isSelected: (type: HealthType) => boolean;
  setSelected: (type: HealthType, isSelected: boolean) => void;
  /** Shows one permission dialog for all selected types. Returns the types not permitted. */
  saveSelection: () => Promise<HealthType[]>;
}

/** The Health access screen's toggles, which take effect only when they are saved. */
export function useHealthSelection(): HealthSelection {
  const profile = useProfile();
  const { startSharing, stopSharing } = useHealthActions();
  const [edits, setEdits] = useState<Partial<Record<HealthType, boolean>>>({});

  function isSelected(type: HealthType): boolean {
    return edits[type] ?? isSharedFromThisDevice(profile, type);
  }

  async function saveSelection(): Promise<HealthType[]> {
    for (const type of healthTypeSchema.options) {
      if (isSharedFromThisDevice(profile, type) && !isSelected(type)) await stopSharing(type);
    }
    const deniedTypes = await startSharing(healthTypeSchema.options.filter(isSelected));
    setEdits({});
    return deniedTypes;
  }

  return {
    hasUnsavedChanges: healthTypeSchema.options.some(
      (type) => isSelected(type) !== isSharedFromThisDevice(profile, type),
    ),
    isSelected,
    setSelected: (type, value) => setEdits((currentEdits) => ({ ...currentEdits, [type]: value })),
    saveSelection,
  };
}
