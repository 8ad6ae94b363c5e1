.panel {
  display: grid;
  grid-area: panel;
}

.controls {
  display: flex;
  gap: 0.625rem;
}

.panel .category {
  flex: auto;
}

.panel .categoryLabel {
  padding-inline: 0.25rem;
  font-size: var(--mantine-font-size-xs);
  letter-spacing: -0.02em;
}

.destination {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  letter-spacing: -0.02em;
  white-space: nowrap;
}

.list {
  overflow: auto;
  scrollbar-width: thin;
}

.template {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  padding-block: 0.4375rem;
  cursor: grab;
  user-select: none;
}

/* A column beside the grid. Size containment keeps a long list from stretching the page. */
@media (width >= 80em) {
  .panel {
    position: sticky;
    top: 0.75rem;
    grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
    max-height: max(100dvh - 13.5rem, 28rem);
    contain: size;
  }

  .controls {
    flex-direction: column;
  }

  .destination {
    margin-block: -0.625rem -0.25rem;
  }

  .list {
    margin: 0 -1rem 0.75rem;
    padding-inline: 1rem;
  }

  .template + .template {
    border-top: var(--divider);
  }
}

/* A strip above the grid, which needs the full width. */
@media (width < 80em) {
  .panel {
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: 0.5rem 1rem;
  }

  .controls {
    flex-wrap: wrap;
    grid-column: span 2;
    align-items: center;
    column-gap: 1rem;
  }

  .search {
    flex: 1 1 10rem;
  }

  .panel .categoryLabel {
    padding-inline: 0.75rem;
    font-size: var(--mantine-font-size-sm);
  }

  .list {
    display: flex;
    align-items: center;
    max-height: 6rem;
    margin-block: 0 -0.25rem;
    padding-right: 2rem;
    scroll-padding-right: 2rem;
    mask-image: linear-gradient(to left, transparent, black 2rem);
  }

  .template {
    flex: 0 0 13.5rem;
    align-self: stretch;
    margin-right: 0.75rem;
    padding-right: 0.75rem;
    border-right: var(--divider);
  }
}
