import { describe, expect, it } from 'vitest';

import { parseDecimalInput, parseIntegerInput } from './number-inputs';

describe('parseDecimalInput', () => {
  it.each([
    ['70.5', 70.5],
    ['70,5', 70.5],
    [' 70,25 ', 70.25],
    ['70', 70],
    ['70.', 70],
    [',5', 0.5],
    ['0,125', 0.125],
    ['-3', -3],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseDecimalInput(text)).toBe(expectedValue);
  });

  it('rejects a comma that could group thousands', () => {
    expect(parseDecimalInput('1,500')).toBeNaN();
  });

  it.each(['abc', '70 kg', '7.0.5', '1,234.5', '1e2', '0x46', 'Infinity', '.', '7 0'])(
    'rejects %j',
    (text) => {
      expect(parseDecimalInput(text)).toBeNaN();
    },
  );

  it('does not read blank text as zero', () => {
    expect(parseDecimalInput('  ')).toBeNull();
  });
});

describe('parseIntegerInput', () => {
  it.each(['4200', '4,200', '4 200', '4\u202f200', ' 4200 '])('reads %j as 4200', (text) => {
    expect(parseIntegerInput(text)).toBe(4200);
  });

  it.each(['4.200', '4,20', '42,00', '0,250', '4.5', '4k', '1e3'])('rejects %j', (text) => {
    expect(parseIntegerInput(text)).toBeNaN();
  });

  it('does not read empty text as zero', () => {
    expect(parseIntegerInput('')).toBeNull();
  });
});
