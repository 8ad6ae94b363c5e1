const QUANTITY = String.raw`[\d¼-¾⅐-⅞](?:[\d¼-¾⅐-⅞.,/–-]| (?=[\d¼-¾⅐-⅞]))*`;
const UNIT = 'k?g|[md]?l|oz|lbs?|tsp|tbsp|(?:cup|teaspoon|tablespoon|gram|ounce|pound)s?';
const LEADING_AMOUNT_PATTERN = new RegExp(String.raw`^${QUANTITY}(?: ?(?:${UNIT})\.?)?(?= )`, 'i');

/** The start of an ingredient line that a recipe shows in bold, such as "1½ cups". May be empty. */
export function getLeadingAmount(line: string): string {
  return LEADING_AMOUNT_PATTERN.exec(line)?.[0] ?? '';
}
