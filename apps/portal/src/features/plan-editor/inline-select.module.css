.container {
  position: relative;
  display: inline-flex;
  align-items: center;
}

.select {
  field-sizing: content;
  height: var(--control-height);
  padding: 0 1.25rem 0 0.25rem;
  border: 0;
  border-radius: var(--radius-cell);
  appearance: none;
  background: none;
  color: var(--color-text-primary);
  font-weight: 600;
  letter-spacing: inherit;
  cursor: pointer;
}

.select:hover {
  color: var(--color-accent);
}

.select:focus-visible {
  outline: var(--focus-ring);
}

.select option {
  color: var(--color-text-primary);
  font-size: var(--mantine-font-size-md);
}

.chevron {
  position: absolute;
  right: 0.25rem;
  color: var(--color-text-secondary);
  pointer-events: none;
}
