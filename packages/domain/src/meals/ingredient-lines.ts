import MarkdownIt from 'markdown-it';
import type Token from 'markdown-it/lib/token.mjs';

import { cleanRecipeMarkdown } from './clean-recipe-markdown';

const markdownParser = new MarkdownIt();

const INGREDIENTS_LABEL_PATTERN = /^\W*ingredients?( list| for .*| \(.*\))?\W*$/i;
// Matches "Dry ingredients", but not the step "Mix the dry ingredients".
const INGREDIENTS_HEADING_PATTERN = /^(?!.* the .*ingredients).*\bingredients\b/i;
// "For the dressing" and "Dressing:" name a group of ingredients.
const GROUP_HEADING_PATTERN = /^\W*for the\b/i;
const GROUP_LABEL_PATTERN = /^\D*:$/;
const OTHER_SECTION_PATTERN =
  /^\W*(cooking |recipe )?(instructions?|directions?|method|steps|preparation|how to .*|notes|tips|nutrition)\W*$/i;
/** The depth of a paragraph's line, which can act as a heading, such as `**Ingredients**`. */
const LABEL_DEPTH = 7;

interface TextBlock {
  text: string;
  /** 1 to 6 for a heading, `LABEL_DEPTH` for a paragraph's line and null for a list item. */
  depth: number | null;
}

function getPlainText(inline: Token): string {
  const parts = (inline.children ?? []).map(({ type, content }) => {
    if (type === 'softbreak' || type === 'hardbreak') return '\n';
    return type === 'image' ? '' : content;
  });
  return parts.join('').trim();
}

function listTextBlocks(bodyMd: string): TextBlock[] {
  const tokens = markdownParser.parse(cleanRecipeMarkdown(bodyMd), {});
  const blocks: TextBlock[] = [];
  let listDepth = 0;
  let depth = LABEL_DEPTH;
  for (const token of tokens) {
    if (token.tag === 'li') listDepth += token.nesting;
    if (token.type === 'heading_open') depth = Number(token.tag.slice(1));
    if (token.type === 'heading_close') depth = LABEL_DEPTH;
    if (token.type !== 'inline') continue;

    const text = getPlainText(token);
    if (listDepth > 0) blocks.push(...splitListItem(text));
    else blocks.push(...text.split('\n').map((line) => ({ text: line, depth })));
  }
  return blocks;
}

/** Without a blank line before it, Markdown reads the next section's label as part of the item. */
function splitListItem(text: string): TextBlock[] {
  const lines = text.split('\n');
  const labelIndex = lines.findIndex(
    (line) => OTHER_SECTION_PATTERN.test(line) || INGREDIENTS_LABEL_PATTERN.test(line),
  );
  if (labelIndex < 1) return [{ text, depth: null }];
  return [
    { text: lines.slice(0, labelIndex).join('\n'), depth: null },
    ...lines.slice(labelIndex).map((line) => ({ text: line, depth: LABEL_DEPTH })),
  ];
}

function isIngredientsTitle({ text, depth }: TextBlock): boolean {
  if (depth === null) return false;
  if (INGREDIENTS_LABEL_PATTERN.test(text)) return true;
  return depth !== LABEL_DEPTH && INGREDIENTS_HEADING_PATTERN.test(text);
}

function isNextSectionTitle({ text, depth }: TextBlock, sectionDepth: number): boolean {
  if (depth === null || GROUP_HEADING_PATTERN.test(text)) return false;
  return OTHER_SECTION_PATTERN.test(text) || (depth !== LABEL_DEPTH && depth <= sectionDepth);
}

function listIngredientBlocks(bodyMd: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  /** The depth of the Ingredients heading. Null outside its section. */
  let sectionDepth: number | null = null;
  for (const block of listTextBlocks(bodyMd)) {
    if (isIngredientsTitle(block)) sectionDepth ??= block.depth;
    else if (sectionDepth === null) continue;
    else if (isNextSectionTitle(block, sectionDepth)) sectionDepth = null;
    else blocks.push(block);
  }
  return blocks;
}

/**
 * The plain text of the list items under the Ingredients heading and its subheadings. Text copied
 * from a web page loses its list markers, so a section without a list has one ingredient per line.
 */
export function listIngredientLines(bodyMd: string): string[] {
  const blocks = listIngredientBlocks(bodyMd);
  const listItems = blocks.filter(({ depth }) => depth === null);
  const paragraphLines = blocks.filter(({ depth }) => depth === LABEL_DEPTH);
  return (listItems.length > 0 ? listItems : paragraphLines)
    .map(({ text }) => text.replace(/\s+/g, ' '))
    .filter((line) => line !== '' && !GROUP_LABEL_PATTERN.test(line));
}
