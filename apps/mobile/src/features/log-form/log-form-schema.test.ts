import { createLogFormSchema } from './log-form-schema';
import { createEmptyFormValues, getEntryFormValues } from './log-form-values';

const ENTRY_ID = '6f1c2a9e-3b7d-4c58-9a21-0d4e8f7b6c35';
const TIME = { at: '2027-01-13T17:00:00.000Z', localDate: '2027-01-13', utcOffsetMinutes: -300 };
const VALID_TEXTS = {
  foodName: 'Soup',
  foodKcal: '300',
  activityName: 'Walk',
  activityMinutes: '30',
  bpSys: '250',
  bpDia: '30',
  water: '100',
};

function parseForm(form, context) {
  const schema = createLogFormSchema({ getNow: () => new Date(TIME.at), ...context });
  const { data, error } = schema.safeParse(form);
  const messages = (error?.issues ?? []).map(({ path, message }) => [path[0], message]);
  return { entry: data, errors: Object.fromEntries(messages) };
}

function parseNewEntry(type, texts, unitSystem = 'metric') {
  return parseForm({ ...createEmptyFormValues(ENTRY_ID, type, TIME), ...texts }, { unitSystem });
}

function parseEdit(fields, texts, unitSystem = 'metric') {
  const entry = { id: ENTRY_ID, source: 'manual', ...TIME, ...fields };
  return parseForm({ ...getEntryFormValues(entry, unitSystem), ...texts }, { unitSystem, entry });
}

describe.each`
  type          | name                 | unitSystem    | belowMin  | min       | max          | aboveMax    | unit
  ${'food'}     | ${'foodKcal'}        | ${'metric'}   | ${'-1'}   | ${'0'}    | ${'5,000'}   | ${'5001'}   | ${'kcal'}
  ${'activity'} | ${'activityKcal'}    | ${'metric'}   | ${'-1'}   | ${'0'}    | ${'5,000'}   | ${'5001'}   | ${'kcal'}
  ${'activity'} | ${'activityMinutes'} | ${'metric'}   | ${'0'}    | ${'1'}    | ${'1,440'}   | ${'1441'}   | ${'min'}
  ${'steps'}    | ${'stepCount'}       | ${'metric'}   | ${'-1'}   | ${'0'}    | ${'100,000'} | ${'100001'} | ${'steps'}
  ${'body'}     | ${'weight'}          | ${'metric'}   | ${'29.9'} | ${'30'}   | ${'300'}     | ${'300.1'}  | ${'kg'}
  ${'body'}     | ${'weight'}          | ${'imperial'} | ${'66.1'} | ${'66.2'} | ${'661.3'}   | ${'661.4'}  | ${'lb'}
  ${'body'}     | ${'waist'}           | ${'metric'}   | ${'39.9'} | ${'40'}   | ${'200'}     | ${'200.1'}  | ${'cm'}
  ${'body'}     | ${'waist'}           | ${'imperial'} | ${'15.7'} | ${'15.8'} | ${'78.7'}    | ${'78.8'}   | ${'in'}
  ${'body'}     | ${'bpSys'}           | ${'metric'}   | ${'59'}   | ${'60'}   | ${'250'}     | ${'251'}    | ${'mmHg'}
  ${'body'}     | ${'bpDia'}           | ${'metric'}   | ${'29'}   | ${'30'}   | ${'150'}     | ${'151'}    | ${'mmHg'}
  ${'water'}    | ${'water'}           | ${'metric'}   | ${'49'}   | ${'50'}   | ${'5,000'}   | ${'5001'}   | ${'ml'}
  ${'water'}    | ${'water'}           | ${'imperial'} | ${'1.6'}  | ${'1.7'}  | ${'169'}     | ${'169.1'}  | ${'fl oz'}
`('$name in $unit', ({ type, name, unitSystem, belowMin, min, max, aboveMax, unit }) => {
  test.each([min, max])('accepts %s', (text) => {
    expect(parseNewEntry(type, { ...VALID_TEXTS, [name]: text }, unitSystem).errors).toEqual({});
  });

  test.each([belowMin, aboveMax])('rejects %s and states the limits', (text) => {
    expect(parseNewEntry(type, { ...VALID_TEXTS, [name]: text }, unitSystem).errors).toEqual({
      [name]: expect.stringContaining(`between ${min} and ${max} ${unit}.`),
    });
  });
});

test.each([
  ['an empty Body tab', 'body', {}, { weight: 'Enter a weight, a waist or a blood pressure.' }],
  [
    'half a blood pressure',
    'body',
    { bpSys: '120' },
    { bpDia: 'Enter both blood pressure numbers.' },
  ],
  [
    'a reversed blood pressure',
    'body',
    { bpSys: '80', bpDia: '120' },
    { bpSys: 'The upper number must be above the lower one.' },
  ],
  [
    'an ambiguous comma',
    'body',
    { weight: '70,500' },
    { weight: 'Enter a number, like 70 or 70.5.' },
  ],
  [
    'a fractional count',
    'steps',
    { stepCount: '4.2' },
    { stepCount: 'Enter a whole number, using digits only.' },
  ],
  ['an empty count', 'steps', {}, { stepCount: 'Enter between 0 and 100,000 steps.' }],
  ['a blank name', 'food', { foodName: ' ', foodKcal: '1' }, { foodName: 'Enter a name.' }],
  [
    'a long note',
    'water',
    { water: '250', note: 'x'.repeat(2001) },
    { note: 'Use 2,000 characters or fewer.' },
  ],
  [
    'no sleep',
    'sleep',
    { sleepHours: '0' },
    { sleepHours: 'Enter between 1 minute and 24 hours.' },
  ],
  [
    'over 24 hours of sleep',
    'sleep',
    { sleepHours: '24', sleepMinutes: '1' },
    { sleepHours: 'Enter between 1 minute and 24 hours.' },
  ],
])('names the cause for %s', (_case, type, texts, expectedErrors) => {
  expect(parseNewEntry(type, texts).errors).toEqual(expectedErrors);
});

test('rejects a time more than 5 minutes in the future', () => {
  const time = { ...TIME, at: '2027-01-13T17:06:00.000Z' };

  expect(parseNewEntry('water', { water: '250', time }).errors).toEqual({
    time: 'Choose a time that isn’t in the future.',
  });
});

test.each([
  ['7', '30'],
  ['7,5', ''],
  ['7.5', '0'],
  ['', '450'],
])('reads %j hours and %j minutes as 450 minutes', (sleepHours, sleepMinutes) => {
  expect(parseNewEntry('sleep', { sleepHours, sleepMinutes }).entry.values.minutes).toBe(450);
});

test.each([
  ['7.30', ''],
  ['6.50', ''],
  ['7:30', ''],
  ['7,5', '30'],
])('asks for separate hours and minutes instead of %j and %j', (sleepHours, sleepMinutes) => {
  expect(parseNewEntry('sleep', { sleepHours, sleepMinutes }).errors).toEqual({
    sleepHours: 'Enter whole hours and minutes separately, like 7 and 30.',
  });
});

test.each(['70,5', '70.5'])('reads a weight of %j as 70.5 kg', (weight) => {
  expect(parseNewEntry('body', { weight }).entry.values.weightKg).toBe(70.5);
});

test('an unedited amount keeps its stored value although it is shown rounded', () => {
  const { entry } = parseEdit({ type: 'water', values: { ml: 250 } }, { note: 'Tea' }, 'imperial');

  expect(entry).toMatchObject({ values: { ml: 250 }, note: 'Tea' });
});

test('editing the waist in inches leaves the stored weight unchanged', () => {
  const { entry } = parseEdit(
    { type: 'body', values: { weightKg: 70 } },
    { waist: '34' },
    'imperial',
  );

  expect(entry.values).toEqual({ weightKg: 70, waistCm: 86.36 });
});

test('clearing an optional field removes its value', () => {
  const { entry } = parseEdit(
    { type: 'body', values: { weightKg: 70, waistCm: 86 } },
    { waist: '' },
  );

  expect(entry.values).toEqual({ weightKg: 70, waistCm: null });
});

test('a skipped meal that receives calories is no longer skipped', () => {
  const values = { name: 'Soup', slot: 'lunch', kcal: 0, proteinG: 0, portionFactor: 0 };

  const { entry } = parseEdit({ type: 'food', source: 'plan', values }, { foodKcal: '200' });

  expect(entry.values).toEqual({ name: 'Soup', slot: 'lunch', kcal: 200 });
});
