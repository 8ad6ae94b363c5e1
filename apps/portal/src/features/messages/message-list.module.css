/* A reversed column starts at the latest message and holds its position when older ones load. */
.viewport {
  position: relative;
  display: flex;
  flex: 1 1 0;
  flex-direction: column-reverse;
  padding: 1rem 1.5rem;
  overflow-y: auto;
}

.viewport:focus-visible {
  outline-offset: -2px;
}

.daySeparator {
  display: flex;
  align-items: center;
  gap: 1rem;
  margin-top: 1rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.daySeparator::before,
.daySeparator::after {
  flex: 1;
  border-top: var(--divider);
  content: '';
}

@media print {
  .viewport {
    display: block;
    overflow: visible;
  }
}
