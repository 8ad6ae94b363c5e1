const QUANTITY = String.raw`[\d¼-¾⅐-⅞](?:[\d¼-¾⅐-⅞.,/–-]| (?=\d/|[¼-¾⅐-⅞]))*`;
const UNIT = 'k?g|[md]?l|oz|lbs?|tsp|tbsp|(?:cup|teaspoon|tablespoon|gram|ounce|pound)s?';
const LEADING_AMOUNT_PATTERN = new RegExp(String.raw`^${QUANTITY}(?: ?(?:${UNIT})\.?)?(?= )`, 'i');
const FRACTION_SYMBOLS: Record<string, string> = {
  '1/4': '¼',
  '1/3': '⅓',
  '1/2': '½',
  '2/3': '⅔',
  '3/4': '¾',
};

/**
 * Splits off the amount that a recipe shows in bold, which may be empty. Common fractions become
 * symbols, because "1 1/2" is easily misread as "11/2".
 */
export function splitLeadingAmount(line: string): { amount: string; remainder: string } {
  const typedAmount = LEADING_AMOUNT_PATTERN.exec(line)?.[0] ?? '';
  return {
    amount: typedAmount.replace(/ ?\d+\/\d+/g, (text) => FRACTION_SYMBOLS[text.trim()] ?? text),
    remainder: line.slice(typedAmount.length),
  };
}
