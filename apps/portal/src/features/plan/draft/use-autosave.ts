import { useWindowEvent } from '@mantine/hooks';
import { ApiError } from '@sorrel/client';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { DraftSession } from './draft-session';
import { hasUnsavedEdits } from './draft-state';

const SAVE_DELAY_MS = 600;
const RETRY_DELAY_MS = 5_000;

export function useAutosave(session: DraftSession): void {
  const unsavedContent = useStore(session.store, (state) =>
    hasUnsavedEdits(state) ? state.history.present : null,
  );
  const syncError = useStore(session.store, (state) => state.syncError);

  // This effect also runs after signing in again, which retries a save that the expiry refused.
  useEffect(() => {
    if (!unsavedContent) return;
    const timer = setTimeout(() => void session.syncDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session, unsavedContent]);

  useEffect(() => {
    if (!(syncError instanceof ApiError && syncError.isTransient)) return;
    const timer = setTimeout(() => void session.syncDraft(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session, syncError]);

  useWindowEvent('online', () => void session.syncDraft());
  useWindowEvent('focus', () => void session.syncDraft());
}
