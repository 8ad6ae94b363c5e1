import { LIMITS, type FieldErrors, type UnitSystem } from '@sorrel/contracts';
import { formatNumber } from '@sorrel/domain';

import { describeTextError, i18n } from '../../i18n';
import type { LogFormType, LogFormValues } from './log-form-values';
import {
  getFieldRange,
  getFieldUnit,
  isDecimalField,
  parseField,
  type NumberFieldName,
} from './number-field-rules';
import { parseSleepMinutes } from './sleep-duration';

/** The form fields that can show an error. */
type ErrorFieldName =
  NumberFieldName | 'foodName' | 'activityName' | 'sleepHours' | 'note' | 'time';

/** Maps the path of an entry's value to the form field that it was typed in. */
const FIELD_NAMES_BY_PATH: Record<LogFormType, Record<string, ErrorFieldName>> = {
  food: { 'values.name': 'foodName', 'values.kcal': 'foodKcal' },
  activity: {
    'values.name': 'activityName',
    'values.minutes': 'activityMinutes',
    'values.kcal': 'activityKcal',
  },
  steps: { 'values.count': 'stepCount' },
  body: {
    'values.weightKg': 'weight',
    'values.waistCm': 'waist',
    'values.bpSys': 'bpSys',
    'values.bpDia': 'bpDia',
  },
  water: { 'values.ml': 'water' },
  sleep: { 'values.minutes': 'sleepHours' },
};

function describeNumberError(
  name: NumberFieldName,
  code: string,
  text: string,
  unitSystem: UnitSystem,
): string {
  if (code === 'value_required') return i18n.t('logForm.errors.bodyValueRequired');
  if (code === 'pair_required') return i18n.t('logForm.errors.pairRequired');
  if (code === 'not_above_diastolic') return i18n.t('logForm.errors.notAboveDiastolic');
  if (Number.isNaN(parseField(name, text, unitSystem))) {
    const format = isDecimalField(name, unitSystem) ? 'decimalFormat' : 'integerFormat';
    return i18n.t(`logForm.errors.${format}`);
  }
  const { min, max } = getFieldRange(name, unitSystem);
  return i18n.t(`logForm.rangeErrors.${name}`, {
    min: formatNumber(min, 1),
    max: formatNumber(max, 1),
    unit: getFieldUnit(name, unitSystem),
  });
}

function describeSleepError(form: LogFormValues): string {
  const isUnreadable = Number.isNaN(parseSleepMinutes(form));
  return i18n.t(isUnreadable ? 'logForm.errors.sleepFormat' : 'logForm.errors.sleepRange');
}

/** Translates an entry's `fieldErrors` to messages for the form's fields, in her units. */
export function describeFieldErrors(
  fieldErrors: FieldErrors,
  form: LogFormValues,
  unitSystem: UnitSystem,
): { name: ErrorFieldName; message: string }[] {
  function describeFieldError(name: ErrorFieldName, code: string): string {
    switch (name) {
      case 'foodName':
      case 'activityName':
        return code === 'too_small'
          ? i18n.t('logForm.errors.nameRequired')
          : describeTextError(code, LIMITS.nameLength);
      case 'note':
        return describeTextError(code, LIMITS.noteLength);
      case 'sleepHours':
        return describeSleepError(form);
      case 'time':
        return i18n.t('logForm.errors.futureTime');
      default:
        return describeNumberError(name, code, form[name], unitSystem);
    }
  }

  return Object.entries(fieldErrors).map(([path, code]) => {
    const name = FIELD_NAMES_BY_PATH[form.type][path] ?? (path === 'note' ? 'note' : 'time');
    return { name, message: describeFieldError(name, code) };
  });
}
