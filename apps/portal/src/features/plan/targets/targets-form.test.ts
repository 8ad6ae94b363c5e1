import { DEFAULT_TARGETS } from '@sorrel/contracts';
import { describe, expect, it } from 'vitest';

import { validateWithSchema } from '../../../forms/validate-with-schema';
import { createTargetsFormSchema, getTargetsFormValues } from './targets-form';

describe('the targets form in imperial units', () => {
  const settings = {
    startDate: '2027-01-11',
    targets: { ...DEFAULT_TARGETS, sleepMin: 425, weightGoalKg: 70 },
  };
  const schema = createTargetsFormSchema(settings, 'imperial');
  const values = getTargetsFormValues(settings, 'imperial');

  it('keeps the stored values of unedited fields', () => {
    expect(schema.parse(values)).toEqual(settings);
  });

  it('stores pounds as kilograms and hours as minutes', () => {
    const { targets } = schema.parse({ ...values, weightGoalKg: '151', sleepMin: '7,5' });

    expect(targets).toMatchObject({ weightGoalKg: 68.492, sleepMin: 450 });
  });

  it('states a limit in pounds', () => {
    expect(validateWithSchema(schema, { ...values, weightGoalKg: '50' })).toEqual({
      weightGoalKg: 'Enter 66.2 or more.',
    });
  });

  it('refuses a start date with a mistyped year', () => {
    expect(schema.safeParse({ ...values, startDate: '2072-01-11' }).success).toBe(false);
  });
});
