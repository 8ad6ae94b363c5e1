.totals {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  margin: 0.75rem 0 0.25rem;
  padding: 0;
  list-style: none;
}

.total {
  min-width: 8.75rem;
  padding: 0.625rem 0.75rem;
  border-radius: var(--radius-cell);
  background: var(--color-background);
}

.day tbody td {
  padding-block: 0.4375rem;
}

.note {
  color: var(--color-text-secondary);
  white-space: pre-wrap;
}
