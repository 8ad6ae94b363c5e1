const TITLE_PATTERN = /^(?:title:|#) +(["']?)(.+?)\1 *$/m;
const SERVING_COUNT_PATTERN = /\b(?:servings|serves)[:* ]+(\d+)/i;

/**
 * Reads the name and yield that a pasted recipe states, as form text. Of a range such as "4-6" it
 * takes the lower number, so that the shopping list never lists too little.
 */
export function readPastedRecipe(markdown: string): { title: string; recipeServingCount: string } {
  return {
    title: TITLE_PATTERN.exec(markdown)?.[2] ?? '',
    recipeServingCount: SERVING_COUNT_PATTERN.exec(markdown)?.[1] ?? '',
  };
}
