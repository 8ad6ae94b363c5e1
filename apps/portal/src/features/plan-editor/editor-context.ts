import type { CalendarDate, DateRange, LogEntry, PlanItem, Targets } from '@sorrel/contracts';
import type { PlanItemChange } from '@sorrel/domain';
import { createContext, use } from 'react';

import type { EditorView } from './use-editor-view';

/** A plan names its days by date, and a template by number. */
export interface CalendarLabels {
  /** "Wed 13" */
  formatShortDay: (date: CalendarDate) => string;
  /** "Wednesday, Jan 13" */
  formatDay: (date: CalendarDate) => string;
  formatWeek: (weekStart: CalendarDate) => string;
}

/** What a patient's plan has and a template lacks. */
interface PlanAnnotations {
  currentDate: CalendarDate;
  patientAllergens: readonly string[];
  changes: readonly PlanItemChange[];
  logEntries: readonly LogEntry[];
  getTargets: (date: CalendarDate) => Targets;
}

/** Everything that the grid, the template panel and their dialogs need from their page. */
export interface Editor extends EditorView {
  items: readonly PlanItem[];
  /** Records one undoable edit. */
  setItems: (items: PlanItem[]) => void;
  isDateEditable: (date: CalendarDate) => boolean;
  /** Set when no date is editable, so that nothing can be copied either. */
  isReadOnly?: boolean;
  /** The dates whose weeks the grid can show. */
  dateRange: DateRange;
  labels: CalendarLabels;
  plan?: PlanAnnotations;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor must be called inside EditorContext');
  return editor;
}
