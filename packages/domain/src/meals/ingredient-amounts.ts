import { parseIngredient, unitsOfMeasure, type UnitOfMeasureDefinitions } from 'parse-ingredient';

import { formatNumber } from '../tracking';
import { getIngredientName } from './ingredient-name';

const ADDITIONAL_UNITS: UnitOfMeasureDefinitions = Object.fromEntries(
  ['block', 'handful', 'jar', 'litre', 'scoop', 'slice', 'stalk', 'tin'].map((unit) => [
    unit,
    { short: unit, plural: `${unit}s`, alternates: [] },
  ]),
);
const UNITS = { ...unitsOfMeasure, ...ADDITIONAL_UNITS };
const UNIT_WORDS = new Set(Object.entries(UNITS).flatMap(([unit, { plural }]) => [unit, plural]));
const SIZE_UNITS = new Set(['small', 'medium', 'large']);
const METRIC_SYMBOLS = new Set(['mg', 'g', 'kg', 'ml', 'dl', 'l', 'cm']);
const US_SYMBOLS = new Set(['tsp', 'tbsp', 'oz', 'fl oz', 'lb']);
const FRACTIONS = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅝': 5 / 8,
  '⅔': 2 / 3,
  '¾': 3 / 4,
  '⅞': 7 / 8,
};

// parse-ingredient takes seconds for a line with thousands of numbers.
const MAX_PARSED_LINE_LENGTH = 200;
const LEADING_QUANTITY_PATTERN = /^\.?[\d¼-¾⅐-⅞]/;
const DECIMAL_COMMA_PATTERN = /(\d),(\d{1,2})(?!\d)/g;
// "1,250" and "1.250" have two readings, and so have "2 400 g" and "1-1/2".
const AMBIGUOUS_QUANTITY_PATTERN = /[1-9]\d*[., ]\d{3}|^\d+-(\d\/|[¼-¾⅐-⅞])/;
// Scaling would leave a second quantity unchanged, as in "1 can (15 oz)". "2% milk" is a name.
const SECOND_QUANTITY_PATTERN =
  /[\d¼-¾⅐-⅞](?![\d.]*%)|^(and|each)\b|\b(and|or|plus) (an?|half|one|two|three)\b/i;
// These words belong to the amount, as in "2 heaping tbsp flax", "2 x eggs" and "1/2 a lemon".
const AMOUNT_WORD_PATTERN = /^(an?|x|generous|heaped|heaping|level|rounded|scant) /i;

export interface Amount {
  /** A parse-ingredient unit id. Null for a count, as in "2 eggs". */
  unit: string | null;
  minQuantity: number;
  /** Differs from `minQuantity` for a range, as in "2-4 cloves". */
  maxQuantity: number;
}

/** True for "7UP", and for "2 cups" or "1 large can tomatoes", whose name starts with a unit. */
function isMisreadCount(line: string, unit: string | null, name: string): boolean {
  if (unit !== null && !SIZE_UNITS.has(unit)) return false;
  const [firstWord = ''] = name.split(' ');
  return /^\d+[a-z]/i.test(line) || UNIT_WORDS.has(firstWord.toLowerCase());
}

/** Returns null unless `line` is certainly one amount followed by an ingredient. */
export function parseIngredientLine(line: string): { name: string; amount: Amount } | null {
  if (line.length > MAX_PARSED_LINE_LENGTH) return null;
  if (!LEADING_QUANTITY_PATTERN.test(line) || AMBIGUOUS_QUANTITY_PATTERN.test(line)) return null;
  const [ingredient] = parseIngredient(line.replace(DECIMAL_COMMA_PATTERN, '$1.$2'), {
    additionalUOMs: ADDITIONAL_UNITS,
    round: false,
  });
  if (!ingredient?.quantity) return null;

  const { quantity, quantity2, unitOfMeasureID, description } = ingredient;
  const name = getIngredientName(description);
  if (!/^[\p{L}\d]/u.test(name) || SECOND_QUANTITY_PATTERN.test(name)) return null;
  if (AMOUNT_WORD_PATTERN.test(name) || isMisreadCount(line, unitOfMeasureID, name)) return null;
  return {
    name,
    amount: { unit: unitOfMeasureID, minQuantity: quantity, maxQuantity: quantity2 ?? quantity },
  };
}

function formatDecimal(quantity: number): string {
  return formatNumber(quantity, 3);
}

/** "1½", or a decimal when no symbol matches. */
export function formatFraction(quantity: number): string {
  const integerPart = Math.floor(quantity);
  const fraction = Object.entries(FRACTIONS).find(
    ([, value]) => Math.abs(quantity - integerPart - value) < 0.001,
  );
  return fraction ? `${integerPart || ''}${fraction[0]}` : formatNumber(quantity, 2);
}

/** "1½ cups", "2–4 cloves", "1.5 dl" or "3". */
export function formatAmount({ unit, minQuantity, maxQuantity }: Amount): string {
  const definition = unit === null ? undefined : UNITS[unit];
  const symbol = definition?.short ?? '';
  const quantities = [...new Set([minQuantity, maxQuantity])]
    .map(METRIC_SYMBOLS.has(symbol) ? formatDecimal : formatFraction)
    .join('–');

  if (unit === null || !definition) return quantities;
  if (METRIC_SYMBOLS.has(symbol) || US_SYMBOLS.has(symbol)) return `${quantities} ${symbol}`;
  return `${quantities} ${maxQuantity > 1 ? definition.plural : unit}`;
}
