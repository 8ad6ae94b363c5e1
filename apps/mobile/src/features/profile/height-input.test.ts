import { formatHeightInput, formatHeightLimit, parseHeightInput } from './height-input';

function parseImperial(feet, inches) {
  return parseHeightInput({ centimeters: '', feet, inches }, 'imperial', 150);
}

it.each([
  ['5', '4', 162.56],
  [' 5 ', '4,5', 163.83],
  ['5', '', 152.4],
  ['', '64', 162.56],
  ['', '', null],
  ['5.4', '', NaN],
  ['5', '14', NaN],
  ['5', '-1', NaN],
])('parses %p feet and %p inches as %p cm', (feet, inches, expectedHeightCm) => {
  expect(parseImperial(feet, inches)).toBe(expectedHeightCm);
});

it('reads an imperial height back as typed', () => {
  expect(formatHeightInput(parseImperial('5', '4.5'))).toMatchObject({ feet: '5', inches: '4.5' });
});

it('keeps the stored height when the imperial fields are not edited', () => {
  expect(parseHeightInput(formatHeightInput(165), 'imperial', 165)).toBe(165);
});

it('carries inches that round to 12 into feet', () => {
  expect(formatHeightInput(182.8)).toMatchObject({ feet: '6', inches: '0' });
});

it('rounds the imperial limits inward, so that both are valid input', () => {
  expect(formatHeightLimit('min', 'imperial')).toBe('2 ft 11.5 in');
  expect(formatHeightLimit('max', 'imperial')).toBe('8 ft 2.4 in');
});
