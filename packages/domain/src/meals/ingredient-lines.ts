import MarkdownIt from 'markdown-it';
import type Token from 'markdown-it/lib/token.mjs';

import { cleanRecipeMarkdown } from './clean-recipe-markdown';

const INGREDIENTS_HEADING_PATTERN = /\bingredients?\b/i;
const INGREDIENTS_LABEL_PATTERN = /^\W*ingredients?( list| for .*| \(.*\))?\W*$/im;
const OTHER_SECTION_PATTERN =
  /^\W*(instructions?|directions?|method|steps|preparation|how to .*|notes|tips|nutrition)\W*$/im;
/** The depth of a paragraph that acts as a heading, such as `**Ingredients**`. */
const LABEL_DEPTH = 7;

interface TextBlock {
  text: string;
  /** 1 to 6 for a heading, `LABEL_DEPTH` for a paragraph and null for a list item. */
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
  // Text copied from a web page can have a no-break space after a list or heading marker.
  const tokens = new MarkdownIt().parse(cleanRecipeMarkdown(bodyMd).replace(/\u00A0/g, ' '), {});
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
    else blocks.push({ text, depth });
  }
  return blocks;
}

/** Without a blank line before it, Markdown reads the next section's label as part of the item. */
function splitListItem(text: string): TextBlock[] {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const label = otherLines.pop() ?? '';
  if (!OTHER_SECTION_PATTERN.test(label) && !INGREDIENTS_LABEL_PATTERN.test(label)) {
    return [{ text, depth: null }];
  }
  return [
    { text: [firstLine, ...otherLines].join('\n'), depth: null },
    { text: label, depth: LABEL_DEPTH },
  ];
}

function isIngredientsTitle(text: string, depth: number): boolean {
  return (depth === LABEL_DEPTH ? INGREDIENTS_LABEL_PATTERN : INGREDIENTS_HEADING_PATTERN).test(
    text,
  );
}

/** The plain text of the list items under the Ingredients heading and its subheadings. */
export function listIngredientLines(bodyMd: string): string[] {
  const lines: string[] = [];
  /** The depth of the Ingredients heading. Null outside its section. */
  let sectionDepth: number | null = null;

  for (const { text, depth } of listTextBlocks(bodyMd)) {
    if (depth === null) {
      if (sectionDepth !== null) lines.push(text.replace(/\s+/g, ' '));
    } else if (isIngredientsTitle(text, depth)) {
      sectionDepth ??= depth;
    } else if (sectionDepth !== null) {
      const isNextHeading = depth !== LABEL_DEPTH && depth <= sectionDepth;
      if (isNextHeading || OTHER_SECTION_PATTERN.test(text)) sectionDepth = null;
    }
  }
  // An item such as "For the dressing:" names a group of ingredients.
  return lines.filter((line) => line !== '' && !/^\D*:$/.test(line));
}
