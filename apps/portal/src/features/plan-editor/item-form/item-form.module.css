.nameRow {
  display: flex;
  align-items: flex-start;
  gap: 0.75rem;
}

.columns {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 1rem 0.75rem;
}

.third {
  grid-column: span 2;
}

.half {
  grid-column: span 3;
}

.columns .markdownText,
.preview {
  height: 13.5rem;
}

.preview {
  padding: 0.625rem 1rem;
  overflow: auto;
  border-radius: var(--radius-input);
  background: var(--color-background);
}

.alternative {
  padding-top: 0.75rem;
  border-top: var(--divider);
}
