const MAX_UNDO_COUNT = 100;

export interface EditHistory<Value> {
  past: readonly Value[];
  present: Value;
  future: readonly Value[];
}

export function createHistory<Value>(present: Value): EditHistory<Value> {
  return { past: [], present, future: [] };
}

export function recordEdit<Value>(history: EditHistory<Value>, present: Value): EditHistory<Value> {
  return { past: [...history.past, history.present].slice(-MAX_UNDO_COUNT), present, future: [] };
}

export function undoEdit<Value>(history: EditHistory<Value>): EditHistory<Value> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function redoEdit<Value>(history: EditHistory<Value>): EditHistory<Value> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future };
}
