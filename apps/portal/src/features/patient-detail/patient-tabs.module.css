.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: stretch;
  gap: 0 0.25rem;
}

.tabs .tab {
  outline-offset: -2px;
}

.tab[aria-current] {
  box-shadow: inset 0 -3px var(--color-accent);
}

.badge {
  min-width: 1.5rem;
  padding-inline: 0.375rem;
  border-radius: var(--radius-pill);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.5rem;
  text-align: center;
}

@media (width < 75em) {
  .tabs .tab {
    padding-inline: 0.75rem;
  }

  .tab svg {
    display: none;
  }
}
