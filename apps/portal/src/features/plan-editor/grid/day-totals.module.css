.totals {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  padding: 0.4375rem 0.375rem;
  border-radius: var(--radius-cell);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  line-height: 1rem;
  letter-spacing: -0.02em;
}

.totals:has([data-deviation]) {
  background: var(--color-warning-muted);
}

.total {
  --bar-color: var(--color-food);
}

/* The calcium label wraps on some days. Its bar stays level with those of the other days. */
.total:last-child {
  display: grid;
  flex: 1;
  align-content: space-between;
}

.total strong {
  color: var(--color-text-primary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.total[data-incomplete] {
  --bar-color: var(--color-border);
}

.total[data-deviation] {
  --bar-color: var(--color-warning);
}

.total[data-deviation] strong {
  color: var(--color-warning);
}

.meter {
  display: flex;
  align-items: center;
  gap: 0.125rem;
  height: 0.3125rem;
  margin-top: 0.25rem;
  color: var(--bar-color);
}

.track,
.bar {
  height: 100%;
  border-radius: var(--radius-pill);
}

.track {
  flex: 1;
  background: var(--color-divider);
}

.bar {
  background: currentcolor;
}

.empty {
  margin: auto;
}

@media (width < 88em) {
  .totals {
    padding-inline: 0.25rem;
  }

  .total strong {
    font-size: inherit;
  }
}
