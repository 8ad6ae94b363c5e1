.popover {
  position: absolute;
  inset: 3.75rem 1rem auto auto;
  width: 13rem;
  padding: 0.25rem;
  border: var(--divider);
  border-radius: var(--radius-input);
  box-shadow: var(--shadow-floating);
}

.item {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  width: 100%;
  min-height: var(--control-height);
  padding-inline: 0.75rem;
  border: none;
  border-radius: var(--radius-cell);
  background: none;
  color: var(--color-text-primary);
  text-decoration: none;
  cursor: pointer;
}

.item:hover {
  background: var(--color-surface-muted);
}
