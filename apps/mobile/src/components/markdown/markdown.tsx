import { cleanRecipeMarkdown } from '@sorrel/domain';
import type { ReactElement } from 'react';
import MarkdownDisplay from 'react-native-markdown-display';

import { markdownParser } from './parser';
import { RENDER_RULES } from './render-rules';

export function Markdown({ source }: { source: string }): ReactElement {
  return (
    <MarkdownDisplay markdownit={markdownParser} rules={RENDER_RULES}>
      {cleanRecipeMarkdown(source)}
    </MarkdownDisplay>
  );
}
