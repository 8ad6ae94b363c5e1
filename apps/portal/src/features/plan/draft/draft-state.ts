import type { CalendarDate } from '@sorrel/contracts';
import type { PlanContent } from '@sorrel/domain';

import { createHistory, type EditHistory } from '../../plan-editor/edit-history';
import type { LoadedDraft } from './load-draft';

export interface DraftState extends LoadedDraft {
  history: EditHistory<PlanContent>;
  /** The history entry that the server holds. Null while a save is unconfirmed. */
  savedContent: PlanContent | null;
  /** The failure of the latest save or refresh. */
  syncError: unknown;
  /** Another editor's newer draft. Nothing is saved until the user reloads or overwrites it. */
  conflict: LoadedDraft | null;
}

/** Without `fromDate`, every item is included. */
export function getPlanContent(
  { startDate, targets, items }: PlanContent,
  fromDate?: CalendarDate,
): PlanContent {
  return {
    startDate,
    targets,
    items: fromDate ? items.filter((item) => item.date >= fromDate) : items,
  };
}

export function createDraftState(loadedDraft: LoadedDraft): DraftState {
  const content = getPlanContent(loadedDraft.serverDraft);
  return {
    ...loadedDraft,
    history: createHistory(content),
    savedContent: content,
    syncError: null,
    conflict: null,
  };
}

export function hasUnsavedEdits(state: DraftState): boolean {
  return state.history.present !== state.savedContent;
}
