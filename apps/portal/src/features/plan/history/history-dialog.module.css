.columns {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
  align-items: start;
  gap: 1.75rem;

  /* A constant height keeps the list under the pointer when another version is chosen. */
  min-height: calc(90dvh - 9rem);
}

.version {
  display: grid;
  gap: 0.125rem;
  width: 100%;
  margin-bottom: 0.25rem;
  padding: 0.75rem 0.875rem;
  border: 0;
  border-radius: var(--radius-input);
  background: none;
  color: inherit;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.version:hover {
  background: var(--color-background);
}

.version[aria-current='true'] {
  background: var(--color-accent-muted);
  color: var(--color-accent);
}
