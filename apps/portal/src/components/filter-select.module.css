.filter {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: var(--control-height);
  padding-inline: 1rem;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
  white-space: nowrap;
}

.filter:hover {
  background: var(--color-background);
}

.filter:has(:focus-visible) {
  outline: var(--focus-ring);
  outline-offset: -1px;
}

/* The native control covers the pill and supplies the keyboard behavior and the option list. */
.select {
  position: absolute;
  inset: -1px;
  width: 100%;
  opacity: 0;
  appearance: none;
  cursor: pointer;
}
