.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0;
}

.status {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.125rem 0.5rem;
}

.toolbar button.historyButton {
  border: 0;
  background: none;
}

.toolbar button.historyButton:enabled:hover {
  background: var(--color-divider);
}

.workspace {
  display: grid;
  grid-template:
    'summary panel' auto
    'grid panel' 1fr / minmax(0, 1fr) 16rem;
  gap: 0.75rem;
}

@media (width < 80em) {
  .status {
    flex-basis: 100%;
    order: 1;
  }

  .workspace {
    grid-template: 'summary' 'panel' 'grid' / minmax(0, 1fr);
  }
}
