import { cleanRecipeMarkdown } from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import ReactMarkdown, { type Components } from 'react-markdown';
import remarkGfm from 'remark-gfm';

import classes from './markdown.module.css';

// Authors choose any heading level, which would break the page's own outline.
function Heading({ children }: { children?: ReactNode }): ReactNode {
  return <h3>{children}</h3>;
}

const COMPONENTS: Components = {
  h1: Heading,
  h2: Heading,
  h4: Heading,
  h5: Heading,
  h6: Heading,
  a: ({ href, children }) =>
    href && /^https:\/\//i.test(href) ? (
      <a href={href} target="_blank" rel="noreferrer">
        {children}
      </a>
    ) : (
      children
    ),
};

/** Raw HTML stays text, images are omitted, and only https addresses become links. */
export const Markdown = memo(function Markdown({ source }: { source: string }): ReactNode {
  return (
    <div className={classes.markdown}>
      <ReactMarkdown
        // Recipes write "~5 min" for "about", which must not start a strikethrough.
        remarkPlugins={[[remarkGfm, { singleTilde: false }]]}
        disallowedElements={['img', 'input']}
        components={COMPONENTS}
      >
        {cleanRecipeMarkdown(source)}
      </ReactMarkdown>
    </div>
  );
});
