.entry {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.5rem;
}

@media (min-width: 56rem) {
  .entry {
    grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
  }

  .discussion {
    padding-left: 1.5rem;
    border-left: var(--divider);
  }
}

.body {
  white-space: pre-wrap;
}

.comments {
  margin: 0;
  padding: 0;
  list-style: none;
}

.comment {
  display: flex;
  gap: 0.5rem;
  margin-bottom: 0.75rem;
}

.bubble {
  min-width: 0;
  padding: 0.625rem 0.875rem;
  border-radius: var(--radius-input);
  background: var(--color-background);
}
