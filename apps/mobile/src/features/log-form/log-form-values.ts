import type { EntryTime, LogEntry, LogType, UnitSystem } from '@sorrel/contracts';
import { convertFromMetric, MINUTES_PER_HOUR, type Quantity } from '@sorrel/domain';

/** Active energy is only ever imported. */
export type LogFormType = Exclude<LogType, 'active_energy'>;
export type EditableLogEntry = Extract<LogEntry, { type: LogFormType }>;

// Each type has its own fields, so switching tabs neither loses nor mixes typed text.
const EMPTY_TEXTS_BY_TYPE = {
  food: { foodName: '', foodKcal: '' },
  activity: { activityName: '', activityMinutes: '', activityKcal: '' },
  steps: { stepCount: '' },
  body: { weight: '', waist: '', bpSys: '', bpDia: '' },
  water: { water: '' },
  sleep: { sleepHours: '', sleepMinutes: '', sleepQuality: '' },
  active_energy: {},
};

const LOG_FORM_TYPES = ['food', 'activity', 'steps', 'body', 'water', 'sleep'] as const;

const { food, activity, steps, body, water, sleep } = EMPTY_TEXTS_BY_TYPE;
const EMPTY_TEXTS = { ...food, ...activity, ...steps, ...body, ...water, ...sleep, note: '' };

type LogFormTexts = typeof EMPTY_TEXTS;
export type LogFieldName = keyof LogFormTexts;

export interface LogFormValues extends LogFormTexts {
  /** Fixed when the form opens, so that a double tap on Save writes one entry. */
  id: string;
  type: LogFormType;
  time: EntryTime;
}

export function isEditableLogEntry(entry: LogEntry): entry is EditableLogEntry {
  return entry.source !== 'health' && entry.type !== 'active_energy';
}

export function createEmptyFormValues(
  id: string,
  type: LogFormType,
  time: EntryTime,
): LogFormValues {
  return { ...EMPTY_TEXTS, id, type, time };
}

function getEntryTexts(
  { type, values }: EditableLogEntry,
  unitSystem: UnitSystem,
): Partial<LogFormTexts> {
  function formatInput(value: number | null | undefined, quantity?: Quantity): string {
    if (value == null) return '';
    return String(quantity ? convertFromMetric(value, quantity, unitSystem) : value);
  }

  switch (type) {
    case 'food':
      return { foodName: values.name, foodKcal: formatInput(values.kcal) };
    case 'activity':
      return {
        activityName: values.name,
        activityMinutes: formatInput(values.minutes),
        activityKcal: formatInput(values.kcal),
      };
    case 'steps':
      return { stepCount: formatInput(values.count) };
    case 'body':
      return {
        weight: formatInput(values.weightKg, 'weight'),
        waist: formatInput(values.waistCm, 'length'),
        bpSys: formatInput(values.bpSys),
        bpDia: formatInput(values.bpDia),
      };
    case 'water':
      return { water: formatInput(values.ml, 'volume') };
    case 'sleep':
      return {
        sleepHours: formatInput(Math.floor(values.minutes / MINUTES_PER_HOUR)),
        sleepMinutes: formatInput(values.minutes % MINUTES_PER_HOUR),
        sleepQuality: formatInput(values.quality),
      };
  }
}

export function getEntryFormValues(entry: EditableLogEntry, unitSystem: UnitSystem): LogFormValues {
  const { id, type, at, localDate, utcOffsetMinutes, note } = entry;
  return {
    ...createEmptyFormValues(id, type, { at, localDate, utcOffsetMinutes }),
    ...getEntryTexts(entry, unitSystem),
    note: note ?? '',
  };
}

/** The form after `savedType` was saved, on another tab that has typed text. Null without one. */
export function getRemainingFormValues(
  form: LogFormValues,
  savedType: LogType,
  id: string,
): LogFormValues | null {
  const remaining = { ...form, ...EMPTY_TEXTS_BY_TYPE[savedType], id, note: '' };
  const type = LOG_FORM_TYPES.find((candidate) =>
    Object.entries(remaining).some(
      ([name, text]) => name in EMPTY_TEXTS_BY_TYPE[candidate] && text !== '',
    ),
  );
  return type ? { ...remaining, type } : null;
}
