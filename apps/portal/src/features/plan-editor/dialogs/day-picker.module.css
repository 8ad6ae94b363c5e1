.weeks {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  font-size: var(--mantine-font-size-sm);
}

.week {
  display: grid;
  grid-template-columns: 9.5rem repeat(7, minmax(0, 1fr));
  align-items: center;
  gap: 0.375rem;
}

.weekLabel {
  color: var(--color-text-secondary);
}

.day {
  position: relative;
  display: grid;
  min-height: var(--control-height);
  place-items: center;
  border-radius: var(--radius-cell);
  background: var(--color-surface-muted);
  font-weight: 500;
}

.day input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
}

.day input:enabled {
  cursor: pointer;
}

.day input:focus-visible {
  outline: var(--focus-ring);
}

.day:hover {
  background: var(--color-accent-muted);
}

.day:has(:checked) {
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 600;
}

.day:has(:disabled) {
  background: none;
  color: var(--color-border);
  font-weight: 400;
}
