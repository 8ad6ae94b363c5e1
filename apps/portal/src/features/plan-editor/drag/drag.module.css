.droppable {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  gap: 0.625rem;
  min-width: 0;
  border-radius: var(--radius-cell);
}

.droppable[data-over] {
  outline: var(--focus-ring);
  outline-offset: 1px;
}

.overlay {
  min-height: 100%;
  padding: 0.5rem 0.5625rem;
  border-radius: var(--radius-cell);
  background: var(--color-surface);
  box-shadow:
    0 0 0 1px var(--color-divider),
    var(--shadow-floating);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  line-height: 1.125rem;
  cursor: grabbing;
}
