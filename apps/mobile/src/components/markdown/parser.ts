import MarkdownIt from 'markdown-it';

/** Raw HTML stays plain text, which is markdown-it's default, and images are dropped. */
export const markdownParser = new MarkdownIt();

markdownParser.core.ruler.push('remove_images', ({ tokens }) => {
  for (const token of tokens) {
    if (token.children) token.children = token.children.filter(({ type }) => type !== 'image');
  }
});

// The renderer treats a hard break as a block, which it cannot nest in bold text or a link.
markdownParser.core.ruler.push('convert_hard_breaks', ({ tokens }) => {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'hardbreak') token.type = 'softbreak';
  }
});
