import { getFieldErrors, logEntrySchema, type LogEntry, type UnitSystem } from '@sorrel/contracts';
import { isFutureTime, parseIntegerInput } from '@sorrel/domain';
import * as z from 'zod';

import { describeFieldErrors } from './log-form-errors';
import { getEntryFormValues, type EditableLogEntry, type LogFormValues } from './log-form-values';
import { parseField, type NumberFieldName } from './number-field-rules';
import { parseSleepMinutes } from './sleep-duration';

interface LogFormContext {
  unitSystem: UnitSystem;
  getNow: () => Date;
  /** The entry being edited. */
  entry?: EditableLogEntry;
}

/** The entry's `values` in metric units, not yet validated. */
function parseValues(form: LogFormValues, { unitSystem, entry }: LogFormContext): object {
  const storedValues: Record<string, unknown> = entry?.values ?? {};
  const initialForm = entry && getEntryFormValues(entry, unitSystem);

  // A field shows a rounded conversion, so parsing unedited text would change the stored value.
  function readNumber(name: NumberFieldName, storedValue: unknown): unknown {
    return form[name] === initialForm?.[name]
      ? storedValue
      : parseField(name, form[name], unitSystem);
  }

  switch (form.type) {
    case 'food': {
      const kcal = readNumber('foodKcal', storedValues.kcal);
      // A skipped meal that receives calories was eaten after all, and its zero nutrients are wrong.
      const isNoLongerSkipped = storedValues.portionFactor === 0 && kcal !== 0;
      const mealSnapshot = isNoLongerSkipped ? { slot: storedValues.slot } : storedValues;
      return { ...mealSnapshot, name: form.foodName, kcal };
    }
    case 'activity':
      return {
        name: form.activityName,
        minutes: readNumber('activityMinutes', storedValues.minutes),
        kcal: readNumber('activityKcal', storedValues.kcal),
      };
    case 'steps':
      return { count: readNumber('stepCount', storedValues.count) };
    case 'body':
      return {
        weightKg: readNumber('weight', storedValues.weightKg),
        waistCm: readNumber('waist', storedValues.waistCm),
        bpSys: readNumber('bpSys', storedValues.bpSys),
        bpDia: readNumber('bpDia', storedValues.bpDia),
      };
    case 'water':
      return { ml: readNumber('water', storedValues.ml) };
    case 'sleep':
      return { minutes: parseSleepMinutes(form), quality: parseIntegerInput(form.sleepQuality) };
  }
}

function buildEntry(form: LogFormValues, context: LogFormContext): object {
  return {
    id: form.id,
    type: form.type,
    ...form.time,
    source: context.entry?.source ?? 'manual',
    planItemId: context.entry?.planItemId,
    values: parseValues(form, context),
    note: form.note.trim() || null,
    updatedAt: context.getNow().toISOString(),
  };
}

/** Converts the typed text to an entry, and validates it with the schema that the server uses. */
export function createLogFormSchema(context: LogFormContext): z.ZodType<LogEntry, LogFormValues> {
  return z
    .custom<LogFormValues>()
    .superRefine((form, refinement) => {
      const { error } = logEntrySchema.safeParse(buildEntry(form, context));
      const fieldErrors = getFieldErrors(error?.issues ?? []);
      if (isFutureTime(form.time.at, context.getNow())) fieldErrors.at = 'future_time';
      for (const { name, message } of describeFieldErrors(fieldErrors, form, context.unitSystem)) {
        refinement.addIssue({ code: 'custom', path: [name], message });
      }
    })
    .transform((form) => logEntrySchema.parse(buildEntry(form, context)));
}
