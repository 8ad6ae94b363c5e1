import { expect, test } from 'vitest';

import { cleanRecipeMarkdown } from './clean-recipe-markdown';

test.each([
  ['YAML front matter', '---\ntitle: Oats\ntags:\n  - quick\n---\n\nSoak.\nStir.\n'],
  ['TOML front matter', '+++\ntitle = "Oats"\n+++\nSoak.\nStir.'],
  ['a BOM and CRLF around front matter', '\uFEFF---\r\ntitle: Oats\r\n---\r\nSoak.\r\nStir.\r\n'],
])('removes %s', (_format, text) => {
  expect(cleanRecipeMarkdown(text)).toBe('Soak.\nStir.');
});

test.each([
  ['text between horizontal rules', '---\nSoak overnight.\n\n---\nStir.'],
  ['front matter that is never closed', '---\ntitle: Oats\nStir.'],
])('keeps %s', (_format, text) => {
  expect(cleanRecipeMarkdown(text)).toBe(text);
});
