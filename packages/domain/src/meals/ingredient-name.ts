const PREPARATION_WORDS = new Set(
  `and or then coarsely finely freshly lightly roughly thinly beaten chopped cored crumbled cubed
  diced divided drained grated halved juiced mashed melted minced peeled quartered rinsed seeded
  shredded sliced softened thawed torn trimmed wedged zested`.split(/\s+/),
);
const USAGE_NOTE_PATTERN = /^(plus (more|extra)|to (taste|serve)|for (serving|garnish)|cut in)/i;
const LAST_CLAUSE_PATTERN = /,([^,()]+)$|\(([^()]+)\)$/;

// A comma alone is no signal: "boneless, skinless chicken" is one name.
function isPreparationNote(clause: string): boolean {
  const words = clause.toLowerCase().split(/[\s,]+/);
  return USAGE_NOTE_PATTERN.test(clause) || words.every((word) => PREPARATION_WORDS.has(word));
}

/** Removes trailing notes that do not change what to buy, as in "onion, finely diced". */
export function getIngredientName(description: string): string {
  const name = description.trim().replace(/[.,;]$/, '');
  const match = LAST_CLAUSE_PATTERN.exec(name);
  if (!match || match.index === 0) return name;
  const clause = (match[1] ?? match[2] ?? '').trim();
  return isPreparationNote(clause) ? getIngredientName(name.slice(0, match.index)) : name;
}

/** Equal for names that differ only in letter case, punctuation or a plural ending. */
export function getIngredientKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['\u2019]/g, '')
    .replace(/[\s\-\u2010-\u2015]+/g, ' ')
    .replace(/(es|e|s)\b/g, '') // tomatoes, limes, eggs
    .replace(/i\b/g, 'y') // berries
    .replace(/v\b/g, 'f'); // leaves
}
