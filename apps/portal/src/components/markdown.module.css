.markdown {
  line-height: 1.45;
  overflow-wrap: anywhere;

  /* With Inter's narrow space, "1 1/2 cups" reads as "11/2 cups". */
  word-spacing: 0.1em;
}

.markdown :is(p, ul, ol, blockquote, pre, table) {
  margin: 0 0 0.6em;
}

/* The phone keeps typed line breaks. A `br` is always followed by one, so it would count twice. */
.markdown :is(p, li:not(:has(p, ul, ol))) {
  white-space: pre-line;
}

.markdown :is(br, p:empty) {
  display: none;
}

.markdown h3 {
  margin: 0.9em 0 0.3em;
  font-size: 1.05em;
  font-weight: 600;
  break-after: avoid;
}

.markdown > :first-child,
.markdown > p:empty:first-child + * {
  margin-top: 0;
}

.markdown > :last-child {
  margin-bottom: 0;
}

.markdown :is(ul, ol) {
  padding-left: 1.8em;
}

.markdown li {
  margin-bottom: 0.15em;
}

.markdown li::marker {
  color: var(--color-text-secondary);
}

.markdown a {
  color: var(--color-accent);
}

.markdown blockquote {
  padding-left: 0.8em;
  border-left: 3px solid var(--color-divider);
}

.markdown pre {
  white-space: pre-wrap;
}

.markdown table {
  border-collapse: collapse;
}

.markdown :is(th, td) {
  padding: 0.25em 0.6em;
  border: var(--divider);
  text-align: left;
}
