import MarkdownIt from 'markdown-it';

/** Raw HTML stays plain text, which is markdown-it's default, and images are dropped. */
export const markdownParser = new MarkdownIt();

markdownParser.core.ruler.push('remove_images', ({ tokens }) => {
  for (const token of tokens) {
    if (token.children) token.children = token.children.filter(({ type }) => type !== 'image');
  }
});
