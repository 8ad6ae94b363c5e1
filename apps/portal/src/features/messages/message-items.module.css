.item {
  --avatar-column: 2.75rem;

  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 0.25rem;
  margin-top: 0.25rem;
  padding-left: var(--avatar-column);
  break-inside: avoid;
}

.item[data-own-side='true'] {
  align-items: flex-end;
}

.item[data-first-of-group='true'] {
  margin-top: 0.875rem;
}

.caption {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  overflow-wrap: anywhere;
}

.caption strong {
  font-weight: 600;
}

.bubble {
  position: relative;
  max-width: min(80%, 34rem);
  border-radius: 1.25rem 1.25rem 1.25rem 0.375rem;
  background: var(--color-surface-muted);
}

[data-own-side='true'] .bubble {
  border-radius: 1.25rem 1.25rem 0.375rem;
  background: var(--color-accent);
  color: var(--color-on-accent);
  print-color-adjust: exact;
}

.bubble:has(img) {
  width: min-content;
  padding: 0.25rem;
}

.text {
  margin: 0;
  padding: 0.625rem 1rem;
  line-height: 1.375rem;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.avatar {
  position: absolute;
  bottom: 0;
  left: calc(-1 * var(--avatar-column));
}
